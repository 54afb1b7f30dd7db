import type { ReactNode } from 'react';
import * as textModule from '@/components/ui/Text';

const textSpy = jest.spyOn(textModule, 'Text');

/** Runs `action`, and returns the content of each `Text` that rendered meanwhile. */
export async function listRenderedTexts(action: () => unknown): Promise<ReactNode[]> {
  textSpy.mockClear();
  await action();
  return textSpy.mock.calls.map(([{ children }]) => children);
}
