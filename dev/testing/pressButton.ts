import { pressControl } from './pressControl';

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
