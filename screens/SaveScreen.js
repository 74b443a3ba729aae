import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { suggestTitle } from '../codes/suggestTitle';
import { Button } from '../components/basics/Button';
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
import { useChange } from '../hooks/useChange';
import { useTakeDraft } from '../hooks/useDraft';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useSubmitOnce } from '../hooks/useSubmitOnce';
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
  const [isWheelOpen, setWheelOpen] = useState(false);

  const { control, handleSubmit, formState } = useForm({ mode: 'onChange', defaultValues });
  const { value: categoryId, onChange } = useController({ control, name: 'categoryId' }).field;
  const chosen = findCategory(scrapbook, categoryId);
  const hasCategories = scrapbook.categories.length > 0;
  const liftGuard = useLeaveGuard(formState.isDirty);

  const saveOnce = useSubmitOnce(async ({ title, name }) => {
    const id = newId();
    if (!(await save(addCode, { ...draft, id, title, category: chosen ?? { name } }))) return false;
    liftGuard();
    // Close this form, and the camera or the generator under it.
    router.dismiss(2);
    router.push(`/code/${id}`);
    return true;
  });

  const picker = (
    <CategoryPicker categories={scrapbook.categories} value={categoryId} onChange={onChange} />
  );
  const closeWheel = () => setWheelOpen(false);
  const wheel = isWheelOpen && (
    <Sheet
      title={TEXT.save.category}
      onClose={closeWheel}
      footer={<Button title={TEXT.actions.done} onPress={closeWheel} />}
    >
      {picker}
    </Sheet>
  );

  return (
    <Screen
      isModal
      scrolls
      header={<Header title={TEXT.save.title} closes />}
      footer={<Button title={TEXT.actions.save} onPress={handleSubmit(saveOnce)} />}
      overlay={wheel}
    >
      <DraftSummary draft={draft} duplicate={duplicate} />
      <FormField control={control} kind="title" selectTextOnFocus />
      {hasCategories && (
        <CategoryField
          picker={picker}
          chosenName={chosen?.name ?? TEXT.save.newCategoryChoice}
          onOpenWheel={() => setWheelOpen(true)}
        />
      )}
      {!chosen && (
        <FormField
          control={control}
          kind="name"
          label={TEXT.save.newCategory}
          placeholder={TEXT.categories.placeholder}
          autoFocus={hasCategories && !isWheelOpen}
          selectTextOnFocus
        />
      )}
    </Screen>
  );
}
