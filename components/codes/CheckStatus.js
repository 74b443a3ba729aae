import { FORMATS } from '../../codes/formats';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { Notice } from '../basics/Notice';
import { StatusLine } from '../basics/StatusLine';

const PLAIN_TEXT = /^[ -~\t\r\n]*$/;

// Says whether a code's redraw was read back and found to match.
export function CheckStatus({ code, isChecking, onScanAgain }) {
  const isTyped = code.source === 'generated';
  if (isChecking) return <StatusLine icon="time-outline" text={TEXT.check.running} />;
  if (code.check === 'differs') {
    return <Notice kind="caution" message={TEXT.code.cantRedraw} detail={TEXT.check.differs} />;
  }
  if (code.check === 'matches') {
    const text = isTyped ? TEXT.check.matchesTyped : TEXT.check.matches;
    return <StatusLine icon="checkmark-circle" color="green" text={text} />;
  }

  // Digits are all that these formats hold, so the camera's text is enough.
  if (FORMATS[code.format].digits) return null;
  if (isTyped || !onScanAgain) {
    return <StatusLine icon="help-circle-outline" text={TEXT.check.notReadBack} />;
  }

  const action = { title: TEXT.scan.again, onPress: onScanAgain };
  if (!PLAIN_TEXT.test(code.payload)) {
    return (
      <Notice
        kind="caution"
        message={TEXT.check.unchecked}
        detail={TEXT.check.mayDiffer}
        action={action}
      />
    );
  }
  return (
    <StatusLine icon="help-circle-outline" text={TEXT.check.unchecked}>
      <Button kind="plain" {...action} />
    </StatusLine>
  );
}
