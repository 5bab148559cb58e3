import { FRAME_PADDING, getRequiredBottom, HEADING_HEIGHT, type Block } from "./blocks/block";
import { TOP_MARGIN, type BodyArea } from "./page-style";
import type { PageElement } from "./report-layout";

/** A block up to this share of a page moves to the next page whole; a taller one is split. */
const MAX_UNSPLIT_RATIO = 0.62;
/** The elements that start this close to the top of a split block stay on one page. */
const MIN_FIRST_PART_HEIGHT = 60;

export interface FlowSection {
  heading?: Block;
  /** Opens each further page of the section. */
  continuedHeading?: Block;
  blocks: Block[];
}

function getPadding(block: Block): number {
  return block.isFramed ? FRAME_PADDING : 0;
}

function findMinimum(values: number[]): number {
  return values.reduce((minimum, value) => Math.min(minimum, value), Infinity);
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
  const paddingHeight = 2 * getPadding(block);
  const height = block.bottom + paddingHeight - (block.shrink?.maxReduction ?? 0);
  const maxUnsplitHeight = block.isFramed
    ? body.height - HEADING_HEIGHT - block.spaceBefore
    : body.height * MAX_UNSPLIT_RATIO;
  if (height > maxUnsplitHeight) {
    const firstElements = block.elements.filter((element) => element.y < MIN_FIRST_PART_HEIGHT);
    const firstPartHeight = findMaximum(firstElements.map(getRequiredBottom)) + paddingHeight;
    return block.spaceBefore + Math.min(firstPartHeight, height);
  }
  return block.spaceBefore + height + (block.keepsWithNext ? getRequiredHeight(blocks, index + 1, body) : 0);
}

function shrinkBlock(block: Block, availableHeight: number): Block {
  const excessHeight = Math.ceil(block.bottom - availableHeight);
  return block.shrink && excessHeight > 0 && excessHeight <= Math.ceil(block.shrink.maxReduction)
    ? block.shrink.reduceHeight(excessHeight)
    : block;
}

/** Distributes `sections` over pages, and returns the elements of each page with `y` measured from its top. */
export function flowBlocks(sections: FlowSection[], body: BodyArea): PageElement[][] {
  const pages: PageElement[][] = [];
  let page: PageElement[] = [];
  let y = TOP_MARGIN;
  /** A heading is not content. */
  let hasContent = false;

  function placeElements(elements: PageElement[], offset: number): void {
    elements.forEach((element) => page.push({ ...element, y: element.y + offset }));
  }

  function skipSpaceBefore(block: Block): void {
    y += page.length > 0 ? block.spaceBefore : 0;
  }

  function placeHeading(heading: Block): void {
    skipSpaceBefore(heading);
    placeElements(heading.elements, y);
    y += heading.bottom;
  }

  function startPage(heading?: Block): void {
    pages.push(page);
    page = [];
    y = body.top;
    hasContent = false;
    if (heading) {
      placeHeading(heading);
    }
  }

  /** Places what fits on the current page, and the rest on as many further pages as it needs. */
  function placeBlock(block: Block, continuedHeading?: Block): void {
    const padding = getPadding(block);
    let remainingElements = block.elements;
    let offset = y + padding;
    while (true) {
      // An empty page takes at least one element, however tall, so that the loop always ends.
      const minimumLimit = hasContent ? -Infinity : findMinimum(remainingElements.map(getRequiredBottom));
      const limit = Math.max(body.bottom - padding - offset, minimumLimit);
      const fittingElements = remainingElements.filter((element) => getRequiredBottom(element) <= limit);
      remainingElements = remainingElements.filter((element) => getRequiredBottom(element) > limit);
      if (block.isFramed) {
        const bottom = offset + findMaximum(fittingElements.map((element) => element.y + element.height)) + padding;
        page.push({ kind: "outline", color: "border", radius: 12, x: 0, y, width: body.width, height: bottom - y });
      }
      placeElements(fittingElements, offset);
      hasContent = true;
      // A closing rule alone does not start a page.
      if (remainingElements.every((element) => element.kind === "fill")) {
        y = offset + block.bottom + padding;
        return;
      }
      startPage(continuedHeading);
      skipSpaceBefore(block);
      offset = y + padding - findMinimum(remainingElements.map((element) => element.y));
    }
  }

  function placeSection({ heading, continuedHeading, blocks }: FlowSection): void {
    if (heading) {
      const requiredHeight = heading.spaceBefore + heading.bottom + getRequiredHeight(blocks, 0, body);
      if (y + requiredHeight > body.bottom) {
        startPage();
      }
      placeHeading(heading);
    }
    blocks.forEach((block, index) => {
      const isFitting = y + getRequiredHeight(blocks, index, body) <= body.bottom;
      if (!isFitting && block.isSeparator) {
        return;
      }
      if (!isFitting && hasContent) {
        startPage(continuedHeading);
      }
      skipSpaceBefore(block);
      placeBlock(shrinkBlock(block, body.bottom - y), continuedHeading);
    });
  }

  sections.forEach(placeSection);
  return [...pages, page];
}
