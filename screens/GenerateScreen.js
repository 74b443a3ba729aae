import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { checkTyped } from '../codes/checkTyped';
import { Button } from '../components/basics/Button';
import { CodePreview } from '../components/codes/CodePreview';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { FormatToggle } from '../components/generate/FormatToggle';
import { PayloadField } from '../components/generate/PayloadField';
import { PreviewPlaceholder } from '../components/generate/PreviewPlaceholder';
import { ThinBarsAdvice } from '../components/generate/ThinBarsAdvice';
import { useDebounced } from '../components/generate/useDebounced';
import { useAddingFlow } from '../hooks/useAddingFlow';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useRedraw } from '../hooks/useRedraw';
import { TEXT } from '../locales/en';

const PREVIEW_DELAY_MS = 250;

const isDrawable = (code) => code.payload !== '' && !checkTyped(code);

export function GenerateScreen() {
  const flow = useAddingFlow(useLocalSearchParams());
  const [typed, setTyped] = useState({ format: 'qr', payload: '' });
  const previewed = useDebounced(typed, PREVIEW_DELAY_MS);
  const { drawing } = useRedraw(previewed, isDrawable(previewed) ? 'now' : 'never');

  const canSave = isDrawable(typed);
  const showsBars = canSave && typed.format === 'code128' && previewed.format === 'code128';
  const setFormat = (format) => setTyped({ ...typed, format });
  useLeaveGuard(typed.payload !== '');

  const saveButton = (
    <Button
      title={TEXT.actions.save}
      disabled={!canSave}
      onPress={() => flow.save({ code: { ...typed, source: 'generated' } })}
    />
  );

  return (
    <Screen scrolls header={<Header title={TEXT.generate.title} />} footer={saveButton}>
      <FormatToggle value={typed.format} onChange={setFormat} />
      {canSave ? (
        <CodePreview code={previewed} drawing={drawing} isStale={previewed !== typed} />
      ) : (
        <PreviewPlaceholder format={typed.format} />
      )}
      <PayloadField code={typed} onChange={(payload) => setTyped({ ...typed, payload })} />
      {showsBars && drawing && <ThinBarsAdvice drawing={drawing} onUseQr={() => setFormat('qr')} />}
    </Screen>
  );
}
