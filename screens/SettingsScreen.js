import { useRouter } from 'expo-router';
import { BackupCard } from '../components/backup/BackupCard';
import { useBackupActions } from '../components/backup/useBackupActions';
import { IconTile } from '../components/basics/IconTile';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { GroupedList } from '../components/lists/GroupedList';
import { CHEVRON, Row, StaticRow } from '../components/lists/Row';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';
import { version } from '../package.json';

function renderRow({ icon, title, detail, onPress }) {
  const leading = <IconTile icon={icon} color={onPress ? 'accent' : 'quiet'} />;
  if (!onPress) return <StaticRow leading={leading} title={title} detail={detail} />;
  return (
    <Row
      label={title}
      leading={leading}
      trailing={CHEVRON}
      detailLines={2}
      onPress={onPress}
      title={title}
      detail={detail}
    />
  );
}

export function SettingsScreen() {
  const router = useRouter();
  const overlay = useOverlay();
  const actions = useBackupActions(overlay.open);
  const { settings } = TEXT;

  const restoring = [
    {
      id: 'clipboard',
      icon: 'clipboard-outline',
      ...settings.fromClipboard,
      onPress: actions.restoreFromClipboard,
    },
    {
      id: 'files',
      icon: 'document-outline',
      ...settings.fromFiles,
      onPress: actions.restoreFromFiles,
    },
  ];
  const about = [
    { id: 'privacy', icon: 'lock-closed-outline', ...settings.privacy },
    {
      id: 'notices',
      icon: 'library-outline',
      title: settings.notices,
      onPress: () => router.navigate('/notices'),
    },
    {
      id: 'version',
      icon: 'ticket-outline',
      title: TEXT.appName,
      detail: settings.version(version),
    },
  ];
  const sections = [
    { key: 'restore', title: settings.restoring, data: restoring, renderRow },
    { key: 'about', title: settings.about, data: about, renderRow },
  ];

  return (
    <Screen header={<Header title={settings.title} />} overlay={overlay}>
      <GroupedList header={<BackupCard onCopy={actions.copyBackup} />} sections={sections} />
    </Screen>
  );
}
