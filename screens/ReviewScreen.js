import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { whyUnsavable } from '../codes/payload';
import { findsOn } from '../codes/readFiles';
import { numberRepeats, suggestTitle } from '../codes/suggestTitle';
import { Button } from '../components/basics/Button';
import { TITLE_FIELD } from '../components/forms/fields';
import { TextDialog } from '../components/forms/TextDialog';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { FindsList } from '../components/importing/FindsList';
import { ReviewRow } from '../components/importing/ReviewRow';
import { duplicateMessage } from '../components/save/DuplicateNote';
import { CategoryFields, StoryFields } from '../components/save/FilingFields';
import { useFiling } from '../components/save/useFiling';
import { useRedrawChecks } from '../components/save/useRedrawChecks';
import { SPACE } from '../constants/sizes';
import { useDevice } from '../contexts/DeviceContext';
import { useTakeDraft } from '../contexts/DraftContext';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useAddingFlow } from '../hooks/useAddingFlow';
import { useChange } from '../hooks/useChange';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useOverlay } from '../hooks/useOverlay';
import { useSaving } from '../hooks/useSaving';
import { TEXT } from '../locales/en';
import { addCodes } from '../store/changes/codes';
import { wholeScrapbook } from '../store/selectors';
import { toOneLine } from '../text/names';

export function ReviewScreen() {
  const found = useTakeDraft();
  return found ? <Review {...found} /> : <GoHome />;
}

// A row starts ticked, unless its code is already saved or cannot be.
function startingRows(pages, scrapbook) {
  const titles = numberRepeats(
    pages.flatMap(({ fileName, finds }) =>
      finds.map(({ code, description }) => suggestTitle(code, { description, fileName })),
    ),
  );
  return findsOn(pages).map(({ code }, index) => {
    const obstacle = whyUnsavable(code);
    const duplicate = duplicateMessage(scrapbook, code);
    return { title: titles[index], obstacle, duplicate, isTicked: !obstacle && !duplicate };
  });
}

function Review({ pages, failures }) {
  const destination = useLocalSearchParams();
  const router = useRouter();
  const { newId } = useDevice();
  const flow = useAddingFlow(destination);
  const save = useChange();
  const scrapbook = useScrapbook(wholeScrapbook);
  const overlay = useOverlay();
  const [codes] = useState(() =>
    findsOn(pages).map(({ code }) => ({ ...code, id: newId(), source: 'scanned' })),
  );
  const [rows, setRows] = useState(() => startingRows(pages, scrapbook));
  const { checked, saveChecked } = useRedrawChecks(codes);
  const { form, resolve } = useFiling();
  const saving = useSaving();
  const tickedCount = rows.filter((row) => row.isTicked).length;
  useLeaveGuard(tickedCount > 0, saving);

  const updateRow = (index, fields) =>
    setRows((current) =>
      current.map((row, each) => (each === index ? { ...row, ...fields } : row)),
    );

  const submit = form.handleSubmit(async (values) => {
    const filing = resolve(values);
    const ticked = (all) =>
      all
        .map((code, index) => ({ ...code, title: rows[index].title }))
        .filter((_, index) => rows[index].isTicked);
    const write = (all) => save(addCodes, { codes: ticked(all), ...filing });
    if (!(await saving.run(() => saveChecked(write)))) return;

    const { story, category } = filing;
    flow.returnToOrigin();
    if (story && story.id !== destination.storyId) router.push(`/story/${story.id}/edit`);
    if (!story && category.id !== destination.categoryId) router.push(`/category/${category.id}`);
  });

  function askForTitle(index) {
    async function onSave(title) {
      updateRow(index, { title: toOneLine(title) });
      return true;
    }
    overlay.open(TextDialog, {
      title: TEXT.code.renameTitle,
      field: TITLE_FIELD,
      initial: rows[index].title,
      onSave,
    });
  }

  function renderRow({ number }) {
    const index = number - 1;
    return (
      <ReviewRow
        number={number}
        code={checked[index] ?? codes[index]}
        row={rows[index]}
        onToggle={() => updateRow(index, { isTicked: !rows[index].isTicked })}
        onRename={() => askForTitle(index)}
      />
    );
  }

  const footer = (
    <>
      <View style={styles.fields}>
        <CategoryFields control={form.control} overlay={overlay} fieldStyle={styles.field} />
        <StoryFields control={form.control} overlay={overlay} fieldStyle={styles.field} />
      </View>
      <Button
        title={TEXT.review.save(tickedCount)}
        disabled={tickedCount === 0}
        isSaving={saving.isSaving}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={TEXT.review.title(codes.length)} closes />}
      footer={footer}
      overlay={overlay}
      isSaving={saving.isSaving}
    >
      <FindsList pages={pages} failures={failures} renderRow={renderRow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  field: { flexGrow: 1, width: '45%' },
});
