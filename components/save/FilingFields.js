import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { TEXT } from '../../locales/en';
import { allCategories, allStories } from '../../store/selectors';
import { NAME_FIELD } from '../forms/fields';
import { FormField } from '../forms/FormField';
import { PickerField } from '../forms/PickerField';
import { NEW, NO_STORY } from './useFiling';

const CATEGORY_NAME = { ...NAME_FIELD, name: 'categoryName', label: TEXT.save.newCategory };
const STORY_NAME = { ...NAME_FIELD, name: 'storyName', label: TEXT.save.newStory };

export function CategoryFields({ control, overlay, fieldStyle }) {
  const categories = useScrapbook(allCategories);
  const isNew = useWatch({ control, name: 'categoryId' }) === NEW;
  // Saving the first category must not make a picker appear as the form slides away.
  const [hasChoice] = useState(categories.length > 0);

  return (
    <>
      {hasChoice && (
        <View style={fieldStyle}>
          <PickerField
            control={control}
            name="categoryId"
            label={TEXT.save.category}
            options={[...categories, { id: NEW, name: TEXT.save.newCategoryChoice }]}
            overlay={overlay}
          />
        </View>
      )}
      {isNew && (
        <View style={fieldStyle}>
          <FormField
            control={control}
            field={CATEGORY_NAME}
            placeholder={TEXT.categories.placeholder}
            autoFocus={hasChoice && !overlay.isOpen}
            selectTextOnFocus
          />
        </View>
      )}
    </>
  );
}

export function StoryFields({ control, overlay, fieldStyle }) {
  const stories = useScrapbook(allStories);
  const isNew = useWatch({ control, name: 'storyId' }) === NEW;
  const options = [
    { id: NO_STORY, name: TEXT.save.noStory },
    { id: NEW, name: TEXT.save.newStoryChoice },
    ...stories,
  ];

  return (
    <>
      <View style={fieldStyle}>
        <PickerField
          control={control}
          name="storyId"
          label={TEXT.save.story}
          options={options}
          overlay={overlay}
        />
      </View>
      {isNew && (
        <View style={fieldStyle}>
          <FormField
            control={control}
            field={STORY_NAME}
            placeholder={TEXT.stories.placeholder}
            autoFocus={!overlay.isOpen}
          />
        </View>
      )}
    </>
  );
}
