import type {PackageFiles} from './types';

export function createPackageFiles(): PackageFiles {
  const open = (): Promise<Cache> => caches.open('packages');
  const address = (name: string): string => `/stored-packages/${name}`;
  return {
    async read(name) {
      const stored = await (await open()).match(address(name));
      return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
    },
    async write(name, bytes) {
      await (await open()).put(address(name), new Response(bytes));
    },
    async remove(name) {
      await (await open()).delete(address(name));
    },
  };
}
