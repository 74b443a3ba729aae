import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { suggestTitle } from '../codes/suggestTitle';
import { Button } from '../components/basics/Button';
import { NAME_FIELD, TITLE_FIELD } from '../components/forms/fields';
import { FormField } from '../components/forms/FormField';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { Sheet } from '../components/frame/Sheet';
import { CategoryField } from '../components/save/CategoryField';
import { CategoryPicker, NEW_CATEGORY } from '../components/save/CategoryPicker';
import { DraftSummary } from '../components/save/DraftSummary';
import { useDevice } from '../contexts/DeviceContext';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useReturnToOrigin } from '../hooks/useAddingFlow';
import { useChange } from '../hooks/useChange';
import { useTakeDraft } from '../hooks/useDraft';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useOverlay } from '../hooks/useOverlay';
import { useSaving } from '../hooks/useSaving';
import { TEXT } from '../locales/en';
import { addCode } from '../store/changes/codes';
import { findCategory, likeliestCategory, wholeScrapbook } from '../store/selectors';

export function SaveScreen() {
  const draft = useTakeDraft();
  return draft ? <SaveForm draft={draft} /> : <GoHome />;
}

function suggestValues(draft, scrapbook) {
  const category = findCategory(scrapbook, draft.categoryId) ?? likeliestCategory(scrapbook);
  const title = suggestTitle(draft);
  if (category) return { title, categoryId: category.id };
  return { title, categoryId: NEW_CATEGORY, name: TEXT.save.firstCategory };
}

function SaveForm({ draft }) {
  const router = useRouter();
  const { newId } = useDevice();
  const save = useChange();
  // The scrapbook as it was on opening: while the form slides away, the code that was just saved
  // must not turn up as its own duplicate.
  const [scrapbook] = useState(useScrapbook(wholeScrapbook));
  const [defaultValues] = useState(() => suggestValues(draft, scrapbook));
  const duplicate = scrapbook.codes.find(({ payload }) => payload === draft.payload);
  const overlay = useOverlay();
  const saving = useSaving();
  const returnToOrigin = useReturnToOrigin();

  const { control, handleSubmit, formState } = useForm({ mode: 'onChange', defaultValues });
  const { value: categoryId, onChange } = useController({ control, name: 'categoryId' }).field;
  const chosen = findCategory(scrapbook, categoryId);
  const hasCategories = scrapbook.categories.length > 0;
  useLeaveGuard(formState.isDirty, saving);

  const submit = handleSubmit(async ({ title, name }) => {
    const code = { ...draft, id: newId(), title, category: chosen ?? { name } };
    if (!(await saving.run(() => save(addCode, code)))) return;
    returnToOrigin();
    router.push(`/code/${code.id}`);
  });

  const picker = (
    <CategoryPicker categories={scrapbook.categories} value={categoryId} onChange={onChange} />
  );

  return (
    <Screen
      isModal
      scrolls
      header={<Header title={TEXT.save.title} closes />}
      footer={<Button title={TEXT.actions.save} isSaving={saving.isSaving} onPress={submit} />}
      overlay={overlay}
      isSaving={saving.isSaving}
    >
      <DraftSummary draft={draft} duplicate={duplicate} />
      <FormField control={control} field={TITLE_FIELD} selectTextOnFocus />
      {hasCategories && (
        <CategoryField
          picker={picker}
          chosenName={chosen?.name ?? TEXT.save.newCategoryChoice}
          onOpenWheel={() =>
            overlay.open(WheelSheet, { control, categories: scrapbook.categories })
          }
        />
      )}
      {!chosen && (
        <FormField
          control={control}
          field={NAME_FIELD}
          label={TEXT.save.newCategory}
          placeholder={TEXT.categories.placeholder}
          autoFocus={hasCategories && !overlay.isOpen}
          selectTextOnFocus
        />
      )}
    </Screen>
  );
}

function WheelSheet({ control, categories, onClose }) {
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  const done = <Button title={TEXT.actions.done} onPress={onClose} />;
  return (
    <Sheet title={TEXT.save.category} onClose={onClose} footer={done}>
      <CategoryPicker categories={categories} value={value} onChange={onChange} />
    </Sheet>
  );
}
