type Container = Partial<Record<string, unknown>>;

/** `path` is dot-separated, such as "panels.3.caption". Returns `undefined` if a part of it is missing. */
export function getValueAtPath(root: unknown, path: string): unknown {
  return path.split('.').reduce((value, key) => (value as Container | null | undefined)?.[key], root);
}

/** Copies only the objects and arrays along `path`, which must exist. */
export function setValueAtPath<Root>(root: Root, path: string, value: unknown): Root {
  const [key = '', ...childKeys] = path.split('.');
  const child =
    childKeys.length > 0 ? setValueAtPath(getValueAtPath(root, key), childKeys.join('.'), value) : value;
  return Object.assign(Array.isArray(root) ? [] : {}, root, { [key]: child });
}
