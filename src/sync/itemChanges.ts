import {getItemContent, type ItemContent} from './item';

type FieldName = keyof ItemContent;

/** Leaves out the vertex fields that the server derives again. */
function serializeField(content: Partial<ItemContent>, name: FieldName) {
  return JSON.stringify(
    name === 'vertices'
      ? content.vertices?.map(({lat, lon, source}) => [lat, lon, source])
      : content[name],
  );
}

/** The entries of `changes` whose value differs from that in `base`. */
export function getEffectiveChanges(
  base: ItemContent,
  changes: Partial<ItemContent>,
): Partial<ItemContent> {
  return Object.fromEntries(
    getFieldNames(changes)
      .filter(
        name => serializeField(changes, name) !== serializeField(base, name),
      )
      .map(name => [name, changes[name]]),
  );
}

/** Whether `changes`, made to `base`, would overwrite a change in `current`. */
export function hasOverlappingChanges(
  base: ItemContent,
  changes: Partial<ItemContent>,
  current: ItemContent,
): boolean {
  return getFieldNames(changes).some(name => {
    const currentValue = serializeField(current, name);
    return (
      currentValue !== serializeField(base, name) &&
      currentValue !== serializeField(changes, name)
    );
  });
}

/** Equal for two versions that differ only in their visibility or city. */
export function serializeMailedContent(item: ItemContent): string {
  return getFieldNames(getItemContent(item))
    .filter(name => name !== 'visibility')
    .map(name => serializeField(item, name))
    .join();
}

function getFieldNames(changes: Partial<ItemContent>): FieldName[] {
  return (Object.keys(changes) as FieldName[]).filter(
    name => changes[name] !== undefined,
  );
}
