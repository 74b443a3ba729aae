import { useAddingFlow } from '../../hooks/useAddingFlow';
import { TEXT } from '../../locales/en';
import { MenuSheet } from '../frame/MenuSheet';
import { ImportSheet } from './ImportSheet';

// The ways in which codes come in, for one `destination`. Home's menu adds `moreChoices`.
export function AddMenu({ title = TEXT.home.add, destination, moreChoices = [], open, onClose }) {
  const flow = useAddingFlow(destination);

  const choices = [
    {
      title: TEXT.scan.saveTitle,
      detail: TEXT.home.scanHint,
      icon: 'camera-outline',
      onPress: flow.scan,
    },
    {
      title: TEXT.generate.title,
      detail: TEXT.home.generateHint,
      icon: 'text-outline',
      onPress: flow.type,
    },
    {
      title: TEXT.importing.titles.pictures,
      detail: TEXT.home.picturesHint,
      icon: 'images-outline',
      onPress: () => open(ImportSheet, { source: 'pictures', destination }),
    },
    {
      title: TEXT.importing.titles.files,
      detail: TEXT.home.filesHint,
      icon: 'document-outline',
      onPress: () => open(ImportSheet, { source: 'files', destination }),
    },
  ];
  return <MenuSheet title={title} choices={[...choices, ...moreChoices]} onClose={onClose} />;
}
