import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { checkTyped } from '../codes/checkTyped';
import { Button } from '../components/basics/Button';
import { CodePreview } from '../components/codes/CodePreview';
import { Chips } from '../components/forms/Chips';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { FormatToggle } from '../components/generate/FormatToggle';
import { describeProblem, PayloadField } from '../components/generate/PayloadField';
import { PreviewPlaceholder } from '../components/generate/PreviewPlaceholder';
import { ProductAdvice } from '../components/generate/ProductAdvice';
import { ThinBarsAdvice } from '../components/generate/ThinBarsAdvice';
import { codeOfForm, showsWifi, startingForm } from '../components/generate/typedForm';
import { useDebounced } from '../components/generate/useDebounced';
import { WifiFields } from '../components/generate/WifiFields';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useAddingFlow } from '../hooks/useAddingFlow';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useRedraw } from '../hooks/useRedraw';
import { TEXT } from '../locales/en';
import { findCode } from '../store/selectors';

const PREVIEW_DELAY_MS = 250;
const QR_KINDS = [
  { value: false, label: TEXT.kinds.text, icon: 'text-outline' },
  { value: true, label: TEXT.kinds.wifi, icon: 'wifi-outline' },
];

const isDrawable = (code) => code.payload !== '' && !checkTyped(code);

export function GenerateScreen() {
  const destination = useLocalSearchParams();
  const flow = useAddingFlow(destination);
  const replaced = useScrapbook(findCode, destination.replaceId);
  const [form, setForm] = useState(() => startingForm(replaced));
  const code = useMemo(() => codeOfForm(form), [form]);
  const previewed = useDebounced(code, PREVIEW_DELAY_MS);
  const { drawing } = useRedraw(previewed, isDrawable(previewed) ? 'now' : 'never');

  const typedIn = ({ text, wifi }) => [text, wifi.name, wifi.password].join();
  useLeaveGuard(typedIn(form) !== typedIn(startingForm(replaced)));

  const canSave = isDrawable(code);
  const showsBars = canSave && code.format === 'code128' && previewed.format === 'code128';
  const set = (field) => (value) => setForm({ ...form, [field]: value });
  const saveButton = (
    <Button title={TEXT.actions.save} disabled={!canSave} onPress={() => flow.save({ code })} />
  );

  return (
    <Screen scrolls header={<Header title={TEXT.generate.title} />} footer={saveButton}>
      <FormatToggle value={form.format} onChange={set('format')} />
      {form.format === 'qr' && (
        <Chips
          label={TEXT.generate.kind}
          options={QR_KINDS}
          value={form.isWifi}
          onChange={set('isWifi')}
        />
      )}
      {canSave ? (
        <CodePreview code={previewed} drawing={drawing} isStale={previewed !== code} />
      ) : (
        <PreviewPlaceholder format={form.format} />
      )}
      {showsWifi(form) ? (
        <WifiFields
          wifi={form.wifi}
          error={describeProblem(checkTyped(code), code)}
          onChange={set('wifi')}
        />
      ) : (
        <PayloadField format={form.format} text={form.text} onChange={set('text')} />
      )}
      {form.format === 'code128' && (
        <ProductAdvice
          text={form.text}
          isUsed={form.usesProductFormat}
          onChange={set('usesProductFormat')}
        />
      )}
      {showsBars && drawing && (
        <ThinBarsAdvice
          drawing={drawing}
          onUseQr={() => setForm({ ...form, format: 'qr', isWifi: false })}
        />
      )}
    </Screen>
  );
}
