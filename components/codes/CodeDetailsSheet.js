import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useAddingFlow } from '../../hooks/useAddingFlow';
import { TEXT } from '../../locales/en';
import { ActionTiles } from '../basics/ActionTiles';
import { Button } from '../basics/Button';
import { Card } from '../basics/Card';
import { Fact } from '../basics/Fact';
import { StatusLine } from '../basics/StatusLine';
import { tintOf } from '../basics/tintOf';
import { Sheet } from '../frame/Sheet';
import { CheckStatus } from './CheckStatus';
import { CodeColorSheet } from './CodeColorSheet';
import { CodeContent } from './CodeContent';
import { CopyButtons } from './CopyButtons';
import { ReplaceMenu } from './ReplaceMenu';
import { useCodeActions } from './useCodeActions';

export function CodeDetailsSheet({ code, open, onClose }) {
  const flow = useAddingFlow({ replaceId: code.id });
  const actions = useCodeActions(open);

  function scanAgain() {
    onClose();
    flow.scan();
  }

  const tiles = [
    {
      title: code.note ? TEXT.code.editNote : TEXT.code.addNote,
      icon: 'create-outline',
      onPress: () => actions.editNote(code),
    },
    {
      title: TEXT.looks.color,
      icon: 'color-palette',
      color: tintOf(code),
      onPress: () => open(CodeColorSheet, { code }),
    },
    {
      title: TEXT.replace.title,
      icon: 'swap-horizontal-outline',
      onPress: () => open(ReplaceMenu, { code }),
    },
  ];

  return (
    <Sheet
      title={code.title}
      onClose={onClose}
      footer={<Button kind="second" title={TEXT.actions.done} onPress={onClose} />}
    >
      <CodeContent code={code} />
      <CopyButtons code={code} />
      <ActionTiles actions={tiles} />
      {Boolean(code.note) && (
        <Card style={styles.note}>
          <Fact label={TEXT.fields.note} value={code.note} />
        </Card>
      )}
      <View style={styles.history}>
        <StatusLine
          icon="calendar-outline"
          text={TEXT.code.origin(TEXT.code.origins[code.source], code.createdAt)}
        />
        <CheckStatus code={code} onScanAgain={scanAgain} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACE.screen, borderRadius: RADIUS.list },
  history: { gap: 6 },
});
