import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { suggestTitle } from '../codes/suggestTitle';
import { Button } from '../components/basics/Button';
import { TITLE_FIELD } from '../components/forms/fields';
import { FormField } from '../components/forms/FormField';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { DraftSummary } from '../components/save/DraftSummary';
import { CategoryFields } from '../components/save/FilingFields';
import { ReplaceForm } from '../components/save/ReplaceForm';
import { useFiling } from '../components/save/useFiling';
import { useRedrawChecks } from '../components/save/useRedrawChecks';
import { SPACE } from '../constants/sizes';
import { useDevice } from '../contexts/DeviceContext';
import { useTakeDraft } from '../contexts/DraftContext';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useToast } from '../contexts/ToastContext';
import { useAddingFlow } from '../hooks/useAddingFlow';
import { useChange } from '../hooks/useChange';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useOverlay } from '../hooks/useOverlay';
import { useSaving } from '../hooks/useSaving';
import { TEXT } from '../locales/en';
import { addCodes } from '../store/changes/codes';
import { findCode } from '../store/selectors';
import { toOneLine } from '../text/names';

export function SaveScreen() {
  const draft = useTakeDraft();
  const { replaceId } = useLocalSearchParams();
  const replaced = useScrapbook(findCode, replaceId);
  if (!draft) return <GoHome />;
  return replaced ? <ReplaceForm draft={draft} replaced={replaced} /> : <SaveForm draft={draft} />;
}

function SaveForm({ draft }) {
  const destination = useLocalSearchParams();
  const router = useRouter();
  const { newId } = useDevice();
  const flow = useAddingFlow(destination);
  const save = useChange();
  const toast = useToast();
  const overlay = useOverlay();
  const [codes] = useState(() => [{ source: 'scanned', ...draft.code, id: newId() }]);
  const { checked, saveChecked } = useRedrawChecks(codes);
  const code = checked[0] ?? codes[0];
  const { form, resolve } = useFiling({ title: suggestTitle(draft.code, draft) });
  const saving = useSaving();
  useLeaveGuard(form.formState.isDirty, saving);

  const saveAndThen = (leave) =>
    form.handleSubmit(async ({ title, ...values }) => {
      const write = ([ready]) =>
        save(addCodes, { codes: [{ ...ready, title }], ...resolve(values) });
      if (await saving.run(() => saveChecked(write))) leave(toOneLine(title));
    });

  function showCode() {
    flow.returnToOrigin();
    // A code that was scanned for a story shows up there, as its newest scene.
    if (!destination.storyId) router.push(`/code/${code.id}`);
  }

  // The next Save offers the category that this one went into.
  function scanNext(title) {
    toast.show(TEXT.save.saved(title));
    flow.scanAgain({ storyId: destination.storyId });
  }

  const saveButton = {
    title: TEXT.actions.save,
    isSaving: saving.isSaving,
    onPress: saveAndThen(showCode),
  };
  const nextButton = {
    title: TEXT.save.andScanNext,
    kind: 'plain',
    onPress: saveAndThen(scanNext),
  };
  const footer = (
    <View style={styles.buttons}>
      {draft.isFromCamera && <Button {...nextButton} style={styles.next} />}
      <Button {...saveButton} style={styles.save} />
    </View>
  );

  return (
    <Screen
      isModal
      scrolls
      header={<Header title={TEXT.save.title} closes />}
      footer={footer}
      overlay={overlay}
      isSaving={saving.isSaving}
    >
      <DraftSummary
        code={code}
        isSwapped={draft.isSwapped}
        isChecking={checked.length === 0}
        onScanAgain={() => flow.scanAgain()}
      />
      <FormField control={form.control} field={TITLE_FIELD} selectTextOnFocus />
      <CategoryFields control={form.control} overlay={overlay} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.tight },
  next: { flexShrink: 1 },
  save: { flexGrow: 1 },
});
