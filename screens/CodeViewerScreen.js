import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { CodeMenu } from '../components/codes/CodeMenu';
import { GoBack } from '../components/frame/GoBack';
import { CodePresenter } from '../components/viewer/CodePresenter';
import { PageCount } from '../components/viewer/PageCount';
import { detailsAction } from '../components/viewer/PresenterHeader';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';
import { codesIn, findCategory, findCode, wholeScrapbook } from '../store/selectors';

export function CodeViewerScreen() {
  const { id } = useLocalSearchParams();
  return <CodeViewer key={id} openedId={id} />;
}

// The code on show, wherever it is moved. Once it is deleted, its neighbour takes over.
function useShownCode(openedId) {
  const scrapbook = useScrapbook(wholeScrapbook);
  const [lastShown, show] = useState(() => findCode(scrapbook, openedId) ?? {});
  const neighbours = codesIn(scrapbook, lastShown.categoryId);
  const code =
    findCode(scrapbook, lastShown.id) ?? neighbours[lastShown.sortIndex] ?? neighbours.at(-1);
  if (code && code !== lastShown) show(code);
  return [code, show];
}

function CodeViewer({ openedId }) {
  const [code, show] = useShownCode(openedId);
  const category = useScrapbook(findCategory, code?.categoryId);
  const codes = useScrapbook(codesIn, code?.categoryId);
  const pages = useMemo(() => codes.map((each) => ({ id: each.id, code: each })), [codes]);
  const overlay = useOverlay();
  if (!code) return <GoBack />;

  const actions = [
    detailsAction(code, overlay),
    {
      icon: 'ellipsis-horizontal',
      label: TEXT.actions.more,
      onPress: () => overlay.open(CodeMenu, { code }),
    },
  ];

  return (
    <CodePresenter
      caption={category.name}
      pages={pages}
      index={code.sortIndex}
      onIndexChange={(index) => show(codes[index])}
      pageLabels={TEXT.code}
      actions={actions}
      progress={codes.length > 1 && <PageCount index={code.sortIndex} count={codes.length} />}
      overlay={overlay}
    />
  );
}
