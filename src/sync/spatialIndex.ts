import type {LatLonBounds} from '@hotar/core';

import type {JsonStorage} from './storage';

/** Cells per degree at each level. A leaf cell is about 220 × 150 m. */
const LEVEL_SCALES = [1, 8, 64, 512];
const ROOT_NAME = 'root';

type Box = [west: number, south: number, east: number, north: number];

/** Child cell names, or item IDs in a leaf, each with the box that it covers. */
type IndexNode = Record<string, Box>;

/**
 * A tree of grid cells with one stored value per cell, so that a save or a
 * viewport query reads a few small values however many items there are. An item
 * is filed under its south-west corner. Boxes only grow, so a query can return
 * extra IDs and never misses one.
 */
export class SpatialIndex {
  private readonly nodes = new Map<string, IndexNode>();

  constructor(private readonly storage: JsonStorage) {}

  add(id: string, bounds: LatLonBounds): void {
    const box = convertToBox(bounds);
    let nodeName = ROOT_NAME;
    for (const scale of LEVEL_SCALES) {
      const cell = getCell(bounds, scale);
      this.growEntry(nodeName, cell.name, mergeBoxes(cell.box, box));
      nodeName = cell.name;
    }
    this.growEntry(nodeName, id, box);
  }

  /** Removes the entry for `bounds`, unless `currentBounds` shares it. */
  remove(id: string, bounds: LatLonBounds, currentBounds?: LatLonBounds): void {
    const leafName = getLeafName(bounds);
    if (currentBounds && getLeafName(currentBounds) === leafName) {
      return;
    }
    const {[id]: _removedBox, ...node} = this.readNode(leafName);
    this.writeNode(leafName, node);
  }

  /** Yields lazily, so that a caller with a limit reads no further cells. */
  *findIds(
    bounds: LatLonBounds,
    nodeName = ROOT_NAME,
    depth = 0,
  ): Generator<string> {
    for (const [name, box] of Object.entries(this.readNode(nodeName))) {
      if (!doesBoxIntersect(box, bounds)) {
        continue;
      }
      if (depth === LEVEL_SCALES.length) {
        yield name;
      } else {
        yield* this.findIds(bounds, name, depth + 1);
      }
    }
  }

  private growEntry(nodeName: string, entryName: string, box: Box): void {
    const node = this.readNode(nodeName);
    const storedBox = node[entryName];
    const grownBox = storedBox ? mergeBoxes(storedBox, box) : box;
    if (grownBox.some((edge, index) => edge !== storedBox?.[index])) {
      this.writeNode(nodeName, {...node, [entryName]: grownBox});
    }
  }

  private readNode(name: string): IndexNode {
    let node = this.nodes.get(name);
    if (!node) {
      node = this.storage.read<IndexNode>(getNodeKey(name)) ?? {};
      this.nodes.set(name, node);
    }
    return node;
  }

  private writeNode(name: string, node: IndexNode): void {
    this.storage.write(getNodeKey(name), node);
    this.nodes.set(name, node);
  }
}

function getNodeKey(name: string): string {
  return `index/cell/${name}`;
}

function getCell({west, south}: LatLonBounds, scale: number) {
  const column = Math.floor(west * scale);
  const row = Math.floor(south * scale);
  // Twice the cell's size, so that an item across its edge rarely grows the box.
  const box: Box = [
    column / scale,
    row / scale,
    (column + 2) / scale,
    (row + 2) / scale,
  ];
  return {name: `${scale}:${column}:${row}`, box};
}

function getLeafName(bounds: LatLonBounds): string {
  return getCell(bounds, Math.max(...LEVEL_SCALES)).name;
}

function convertToBox({west, south, east, north}: LatLonBounds): Box {
  return [west, south, east, north];
}

function mergeBoxes(first: Box, second: Box): Box {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

function doesBoxIntersect(
  [west, south, east, north]: Box,
  bounds: LatLonBounds,
): boolean {
  return (
    west <= bounds.east &&
    east >= bounds.west &&
    south <= bounds.north &&
    north >= bounds.south
  );
}
