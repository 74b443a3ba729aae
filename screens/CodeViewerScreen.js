import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { CodeDetailsSheet } from '../components/codes/CodeDetailsSheet';
import { GoHome } from '../components/frame/GoHome';
import { CodePresenter } from '../components/viewer/CodePresenter';
import { PageCount } from '../components/viewer/PageCount';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useToast } from '../contexts/ToastContext';
import { useChange } from '../hooks/useChange';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';
import { pinCode } from '../store/changes/codes';
import { codesIn, findCategory, findCode } from '../store/selectors';

export function CodeViewerScreen() {
  const { id } = useLocalSearchParams();
  const opened = useScrapbook(findCode, id);
  return opened ? <CodeViewer key={id} opened={opened} /> : <GoHome />;
}

function CodeViewer({ opened }) {
  const save = useChange();
  const toast = useToast();
  const category = useScrapbook(findCategory, opened.categoryId);
  const codes = useScrapbook(codesIn, opened.categoryId);
  const pages = useMemo(() => codes.map((code) => ({ id: code.id, code })), [codes]);
  const overlay = useOverlay();

  const [shownId, setShownId] = useState(opened.id);
  const code = codes.find(({ id }) => id === shownId) ?? opened;

  async function togglePin() {
    const pinned = !code.pinned;
    if (await save(pinCode, { id: code.id, pinned })) {
      toast.show(pinned ? TEXT.code.pinned : TEXT.code.unpinned);
    }
  }

  const actions = [
    code.pinned
      ? { icon: 'bookmark', color: 'accent', label: TEXT.code.unpin, onPress: togglePin }
      : { icon: 'bookmark-outline', label: TEXT.code.pin, onPress: togglePin },
    {
      icon: 'information-circle-outline',
      label: TEXT.code.details,
      onPress: () => overlay.open(CodeDetailsSheet, { code }),
    },
  ];

  return (
    <CodePresenter
      caption={category.name}
      pages={pages}
      index={code.sortIndex}
      onIndexChange={(index) => setShownId(codes[index].id)}
      pageLabels={TEXT.code}
      actions={actions}
      progress={codes.length > 1 && <PageCount index={code.sortIndex} count={codes.length} />}
      overlay={overlay}
    />
  );
}
