import { FRAME_PADDING, type Block } from "./blocks/block";
import { TOP_MARGIN, type BodyArea } from "./page-style";
import type { PageElement } from "./report-layout";

/** A block up to this share of a page moves to the next page whole; a taller one is split. */
const MAX_UNSPLIT_RATIO = 0.62;
/** The elements that start this close to the top of a split block stay on one page. */
const MIN_FIRST_PART_HEIGHT = 60;

function getPadding(block: Block): number {
  return block.isFramed ? FRAME_PADDING : 0;
}

function getFullHeight(block: Block): number {
  return block.bottom + 2 * getPadding(block);
}

function getRequiredBottom(element: PageElement): number {
  return element.y + (element.requiredHeight ?? element.height);
}

function findMaximum(values: number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), -Infinity);
}

/** Returns the space that must be left on a page for `blocks[index]`, and what it keeps with, to start there. */
function getRequiredHeight(blocks: Block[], index: number, body: BodyArea): number {
  const block = blocks[index];
  if (!block) {
    return 0;
  }
  const height = getFullHeight(block) - (block.shrink?.maxReduction ?? 0);
  if (height > body.height * MAX_UNSPLIT_RATIO) {
    const firstElements = block.elements.filter((element) => element.y < MIN_FIRST_PART_HEIGHT);
    const firstPartHeight = findMaximum(firstElements.map(getRequiredBottom)) + 2 * getPadding(block);
    return Math.min(firstPartHeight, height);
  }
  const nextBlock = blocks[index + 1];
  return block.keepsWithNext && nextBlock
    ? height + nextBlock.spaceBefore + getRequiredHeight(blocks, index + 1, body)
    : height;
}

function shrinkBlock(block: Block, availableHeight: number): Block {
  const excessHeight = Math.ceil(block.bottom - availableHeight);
  const canFit = block.shrink && excessHeight > 0 && excessHeight <= Math.ceil(block.shrink.maxReduction);
  return canFit && block.shrink ? block.shrink.reduceHeight(excessHeight) : block;
}

/** Distributes `blocks` over pages, and returns the elements of each page with `y` measured from its top. */
export function flowBlocks(blocks: Block[], body: BodyArea): PageElement[][] {
  const pages: PageElement[][] = [];
  let page: PageElement[] = [];
  let y = TOP_MARGIN;

  function startPage(): void {
    pages.push(page);
    page = [];
    y = body.top;
  }

  /** Places what fits on the current page, and the rest on as many further pages as it needs. */
  function placeBlock(block: Block): void {
    const padding = getPadding(block);
    let elements = block.elements;
    let offset = y + padding;
    while (true) {
      const limit = body.bottom - padding - offset;
      // An element that is taller than a page is placed anyway, so that the loop always ends.
      const minimumLimit = page.length === 0 ? -findMaximum(elements.map((element) => -getRequiredBottom(element))) : 0;
      const isPlaced = (element: PageElement): boolean => getRequiredBottom(element) <= Math.max(limit, minimumLimit);
      const placedElements = elements.filter(isPlaced).map((element) => ({ ...element, y: element.y + offset }));
      if (block.isFramed && placedElements.length > 0) {
        const height = findMaximum(placedElements.map((element) => element.y + element.height)) + padding - y;
        page.push({ kind: "outline", color: "border", radius: 12, x: 0, y, width: body.width, height });
      }
      page.push(...placedElements);
      elements = elements.filter((element) => !isPlaced(element));
      // A closing rule alone does not start a page.
      if (elements.every((element) => element.kind === "fill")) {
        y = offset + block.bottom + padding;
        return;
      }
      startPage();
      offset = y + padding + findMaximum(elements.map((element) => -element.y));
    }
  }

  blocks.forEach((block, index) => {
    const previousBlock = blocks[index - 1];
    const isFitting = y + block.spaceBefore + getRequiredHeight(blocks, index, body) <= body.bottom;
    if (block.isSeparator && !isFitting) {
      return;
    }
    // A heading that opens a page stays with its content even when the content has to be split.
    const followsOpeningHeading = previousBlock?.keepsWithNext && page.length === previousBlock.elements.length;
    if (page.length > 0 && (isFitting || followsOpeningHeading)) {
      y += block.spaceBefore;
    } else if (page.length > 0) {
      startPage();
    }
    placeBlock(shrinkBlock(block, body.bottom - y));
  });
  return [...pages, page];
}
