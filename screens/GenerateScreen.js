import { useIsFocused } from 'expo-router';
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
import { useDebounced } from '../hooks/useDebounced';
import { useOpenSave } from '../hooks/useDraft';
import { useDrawing } from '../hooks/useDrawing';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { TEXT } from '../locales/en';

const PREVIEW_DELAY_MS = 250;

const isDrawable = (code) => code.payload !== '' && !checkTyped(code);

export function GenerateScreen() {
  const openSave = useOpenSave();
  const isFocused = useIsFocused();
  const [typed, setTyped] = useState({ format: 'qr', payload: '' });
  const previewed = useDebounced(typed, PREVIEW_DELAY_MS);
  const drawing = useDrawing(previewed, isDrawable(previewed) ? 'now' : 'never');

  const canSave = isDrawable(typed);
  const showsBars = canSave && typed.format === 'code128' && previewed.format === 'code128';
  const setFormat = (format) => setTyped({ ...typed, format });
  // Once the Save screen is on top, it closes this one when the code has been saved.
  useLeaveGuard(isFocused && typed.payload !== '');

  const saveButton = (
    <Button
      title={TEXT.actions.save}
      disabled={!canSave}
      onPress={() => openSave({ ...typed, source: 'generated' })}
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
      {showsBars && drawing && (
        <ThinBarsAdvice code={previewed} drawing={drawing} onUseQr={() => setFormat('qr')} />
      )}
    </Screen>
  );
}
