import { useMutation } from '@tanstack/react-query';
import { accountApi } from '@/lib/api/account';
import { useDependencies } from '@/lib/dependencies';
import { getToday } from '@/lib/sessions/time';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const EXPORTS = {
  log: {
    type: 'csv',
    fetchContent: async () => BYTE_ORDER_MARK + (await accountApi.exportLog()),
  },
  account: {
    type: 'json',
    fetchContent: async () => JSON.stringify(await accountApi.exportAccount(), null, 2),
  },
} as const;

export type ExportKind = keyof typeof EXPORTS;

/** Downloads an export and offers it through the share sheet. */
export function useExport(kind: ExportKind) {
  const { fileSharer } = useDependencies();
  const { type, fetchContent } = EXPORTS[kind];
  return useMutation({
    async mutationFn() {
      const name = `rollcall-${kind}-${getToday()}`;
      await fileSharer.shareFile({ name, type, content: await fetchContent() });
    },
  });
}
