import { StyleSheet, View } from 'react-native';
import { FORMATS } from '../../codes/formats';
import { meaningOf } from '../../codes/meaning/meaningOf';
import { groupDigits, isShortText } from '../../codes/meaning/shownText';
import { readableText } from '../../codes/payload';
import { SPACE } from '../../constants/sizes';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { BoardingStub } from '../codes/BoardingStub';
import { NoteCard } from './NoteCard';

const LARGE_LENGTH = 15;

// What is worth reading beside a code. A line that belongs to it comes first, and the owner's
// note before anything long.
export function UnderCode({ code, note }) {
  const meaning = meaningOf(code);
  const { kind } = meaning;
  const { isLinear } = FORMATS[code.format];
  const isShort = isShortText(code);

  return (
    <>
      {isShort && <PrintedText code={code} />}
      {kind === 'wifi' && <NetworkName name={meaning.name} />}
      <NoteCard note={note} />
      {kind === 'boardingPass' && <BoardingStub pass={meaning} />}
      {isLinear && !isShort && ['text', 'link'].includes(kind) && <PrintedText code={code} />}
    </>
  );
}

// Not selectable, since a grouped number must not be copied with its spaces.
function PrintedText({ code }) {
  const text = [groupDigits(readableText(code)), code.original?.addOn].filter(Boolean).join(' + ');
  return (
    <AppText type={text.length <= LARGE_LENGTH ? 'payloadLarge' : 'payloadMedium'} isCentered>
      {text}
    </AppText>
  );
}

function NetworkName({ name }) {
  return (
    <View style={styles.network}>
      <Icon name="wifi" color="accent" />
      <AppText type="codeTitle" style={styles.networkName}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  network: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
  },
  networkName: { flexShrink: 1 },
});
