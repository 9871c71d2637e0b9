import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildCase } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { fillField, pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";

const cases = [
  buildCase({ initials: "AB", diagnosis: "Medial osteoarthritis" }),
  buildCase({ label: "Hip review", status: "closed", updatedAt: "2025-06-10T12:00:00.000Z" }),
];

test("a row shows label, date, diagnosis, initials, side and status", async () => {
  await renderApp({ cases });

  expect(await screen.findByRole("button", { name: "Right knee HTO" })).toHaveTextContent(
    ["Right knee HTO", "4 Jan", "Medial osteoarthritis", "AB · Right · Knee", "Planning"].join(""),
  );
});

test("a date in an earlier year includes the year", async () => {
  await renderApp({ cases });

  expect(await screen.findByText("10 Jun 2025")).toBeOnTheScreen();
});

test("the status filter hides other cases", async () => {
  await renderApp({ cases });

  await pressButtons("Status");
  await pressControl("radio", "Closed");

  await waitFor(() => expect(screen.queryByText("Right knee HTO")).not.toBeOnTheScreen());
  expect(screen.getByText("Hip review")).toBeOnTheScreen();
});

test("a search without matches leads back to all cases", async () => {
  await renderApp({ cases });
  await fillField("Search label or diagnosis", "elbow");
  await screen.findByText("No matching cases");

  await pressButtons("Show all cases");

  expect(await screen.findByText("Hip review")).toBeOnTheScreen();
});

test("a screen reader action deletes a case after confirmation", async () => {
  await renderApp({ cases: [buildCase()] });
  const row = await screen.findByRole("button", { name: "Right knee HTO" });

  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await pressButtons("Delete case");

  expect(await screen.findByText("No cases yet")).toBeOnTheScreen();
});
