import { FlatList, StyleSheet } from 'react-native';
import NOTICES from '../assets/notices.json';
import { AppText } from '../components/basics/AppText';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { Sheet } from '../components/frame/Sheet';
import { GroupedList } from '../components/lists/GroupedList';
import { CHEVRON, Row } from '../components/lists/Row';
import { useListProps } from '../components/lists/useListProps';
import { SPACE } from '../constants/sizes';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';

const licences = NOTICES.map((notice) => ({ ...notice, id: notice.names[0] }));

// The licences of the libraries that ship in the app. Those with the same text share a row.
export function NoticesScreen() {
  const overlay = useOverlay();
  const renderRow = ({ names: [name, ...others], licence, paragraphs }) => (
    <Row
      title={TEXT.settings.libraries(name, others.length)}
      detail={licence}
      trailing={CHEVRON}
      onPress={() =>
        overlay.open(LicenceSheet, {
          title: licence,
          paragraphs: [[name, ...others].join(', '), ...paragraphs],
        })
      }
    />
  );

  return (
    <Screen header={<Header title={TEXT.settings.notices} />} overlay={overlay}>
      <GroupedList sections={[{ data: licences, renderRow }]} />
    </Screen>
  );
}

function renderParagraph({ item }) {
  return (
    <AppText type="detail" style={styles.paragraph}>
      {item}
    </AppText>
  );
}

function LicenceSheet({ title, paragraphs, onClose }) {
  const listProps = useListProps({});
  const list = <FlatList {...listProps} data={paragraphs} renderItem={renderParagraph} />;
  return <Sheet title={title} onClose={onClose} list={list} />;
}

const styles = StyleSheet.create({
  paragraph: { marginBottom: SPACE.parts },
});
