import { useEffect } from 'react';
import { useDevice } from '../contexts/DeviceContext';

// The reader, which starts up with the first component that uses it.
export function useReader() {
  const { reader } = useDevice();
  useEffect(() => reader.hold(), [reader]);
  return reader;
}
