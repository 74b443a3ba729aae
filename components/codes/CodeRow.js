import { useRouter } from 'expo-router';
import { memo } from 'react';
import { kindAndFormat } from '../../codes/meaning/meaningOf';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { CHEVRON, Row } from '../lists/Row';
import { CodeThumbnail } from './CodeThumbnail';

// Opens the Code Viewer, unless it is given something else to do.
export const CodeRow = memo(function CodeRow({ code, isCrowded, ...props }) {
  const isNarrow = useIsNarrow();
  const router = useRouter();
  return (
    <Row
      title={code.title}
      detail={kindAndFormat(code)}
      leading={isCrowded && isNarrow ? null : <CodeThumbnail code={code} />}
      trailing={CHEVRON}
      onPress={() => router.navigate(`/code/${code.id}`)}
      {...props}
    />
  );
});
