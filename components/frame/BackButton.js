import { useRouter } from 'expo-router';
import { memo } from 'react';
import { Platform } from 'react-native';
import { TEXT } from '../../locales/en';
import { IconButton } from '../basics/IconButton';

const BACK_ICON = Platform.OS === 'android' ? 'arrow-back' : 'chevron-back';

export const BackButton = memo(function BackButton({ closes, fill }) {
  const router = useRouter();
  return (
    <IconButton
      icon={closes ? 'close' : BACK_ICON}
      label={closes ? TEXT.actions.close : TEXT.actions.back}
      fill={fill}
      onPress={() => router.back()}
    />
  );
});
