import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../contexts/DeviceContext';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { TEXT } from '../../locales/en';
import { findCategory, findStory, likeliestCategory, wholeScrapbook } from '../../store/selectors';
import { findByName } from '../../text/names';

export const NEW = 'new';
export const NO_STORY = 'none';

// The form that says where new codes go. `resolve` turns its values into the `category`, `story`
// and `pickedIds` that `addCodes` takes.
export function useFiling(otherValues) {
  const { categoryId, storyId, picked } = useLocalSearchParams();
  const { newId } = useDevice();
  const scrapbook = useScrapbook(wholeScrapbook);
  const [offered] = useState(
    () => findCategory(scrapbook, categoryId) ?? likeliestCategory(scrapbook),
  );

  const form = useForm({
    mode: 'onChange',
    defaultValues: {
      ...otherValues,
      ...(offered
        ? { categoryId: offered.id }
        : { categoryId: NEW, categoryName: TEXT.save.firstCategory }),
      storyId: findStory(scrapbook, storyId)?.id ?? NO_STORY,
    },
  });

  function resolve(values) {
    const category = findCategory(scrapbook, values.categoryId) ??
      findByName(scrapbook.categories, values.categoryName) ?? {
        id: newId(),
        name: values.categoryName,
      };
    const story =
      values.storyId === NEW
        ? { id: newId(), name: values.storyName }
        : findStory(scrapbook, values.storyId);
    return { category, story, pickedIds: picked ? picked.split(',') : [] };
  }

  return { form, resolve };
}
