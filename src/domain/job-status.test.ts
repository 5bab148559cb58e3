import { getNextJobStatus } from "./job-status";

test.each([
  ["draft", "titleChanged", "draft"],
  ["draft", "contentChanged", "in_progress"],
  ["draft", "markedReady", "ready"],
  ["in_progress", "markedReady", "ready"],
  ["in_progress", "handedOver", "handed_over"],
  ["ready", "contentChanged", "ready"],
  ["ready", "handedOver", "handed_over"],
  ["handed_over", "titleChanged", "in_progress"],
  ["handed_over", "contentChanged", "in_progress"],
  ["handed_over", "markedReady", "handed_over"],
])("status %s after %s is %s", (status, event, expectedStatus) => {
  expect(getNextJobStatus(status, event)).toBe(expectedStatus);
});
