import { useMemo } from 'react';
import { findsOn } from '../../codes/readFiles';
import { TEXT } from '../../locales/en';
import { GroupedList } from '../lists/GroupedList';
import { Failures } from './Failures';
import { PagePicture } from './PagePicture';

// The codes that were found, under the picture or page of each. `renderRow` gets a find with its
// `number`, which counts on from page to page.
export function FindsList({ pages, failures = [], renderRow }) {
  const numberedPages = useMemo(() => {
    const all = findsOn(pages);
    const withNumber = (find) => ({
      ...find,
      id: String(all.indexOf(find)),
      number: all.indexOf(find) + 1,
    });
    return pages.map((page) => ({ ...page, finds: page.finds.map(withNumber) }));
  }, [pages]);

  const sections = numberedPages.map(({ fileName, pageNumber, pageCount, picture, finds }) => ({
    key: finds[0].id,
    title: TEXT.joined(fileName, pageCount > 1 && TEXT.importing.page(pageNumber, pageCount)),
    illustration: picture && <PagePicture picture={picture} finds={finds} />,
    data: finds,
    renderRow,
  }));

  return <GroupedList header={<Failures failures={failures} />} sections={sections} />;
}
