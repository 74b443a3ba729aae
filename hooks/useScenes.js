import { useMemo } from 'react';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { allCodes, findCode, scenesIn } from '../store/selectors';

// A story's scenes in order, each with its `code`.
export function useScenes(storyId) {
  const scenes = useScrapbook(scenesIn, storyId);
  const codes = useScrapbook(allCodes);
  return useMemo(
    () => scenes.map((scene) => ({ ...scene, code: findCode({ codes }, scene.codeId) })),
    [scenes, codes],
  );
}
