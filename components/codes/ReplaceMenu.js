import { useAddingFlow } from '../../hooks/useAddingFlow';
import { TEXT } from '../../locales/en';
import { MenuSheet } from '../frame/MenuSheet';
import { ImportSheet } from '../importing/ImportSheet';

export function ReplaceMenu({ code, open, onClose }) {
  const flow = useAddingFlow({ replaceId: code.id });
  const importFrom = (source) => () =>
    open(ImportSheet, { source, destination: { replaceId: code.id } });

  const choices = [
    { title: TEXT.actions.scan, icon: 'camera-outline', onPress: flow.scan },
    { title: TEXT.replace.picture, icon: 'image-outline', onPress: importFrom('pictures') },
    { title: TEXT.replace.file, icon: 'document-outline', onPress: importFrom('files') },
    { title: TEXT.replace.type, icon: 'text-outline', onPress: flow.type },
  ];
  return (
    <MenuSheet
      title={TEXT.replace.title}
      message={TEXT.replace.whatStays}
      choices={choices}
      onClose={onClose}
    />
  );
}
