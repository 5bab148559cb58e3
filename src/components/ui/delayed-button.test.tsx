import { act, render, screen } from "@testing-library/react-native";
import { DelayedButton } from "./delayed-button";

afterEach(() => jest.useRealTimers());

test.each([
  [399, true],
  [400, false],
])("after %s ms, disabled is %s", async (elapsedMs, disabled) => {
  jest.useFakeTimers();
  await render(<DelayedButton label="Apply" />);

  await act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.getByRole("button", { name: "Apply", disabled })).toBeOnTheScreen();
});
