import { addOutline } from "@/core";
import { launch } from "@test/phone";
import { rowTexts } from "@test/phone/tasks";

const LINES = ["Weed @garden", "Dishes @home", "Mail @work", "Report @work"];
const open = () => launch("/", { seed: (workspace) => addOutline(workspace, LINES.join("\n")) });

test("a dragged task that stands against its keyword can be let follow", async () => {
  const phone = await open();
  await phone.drag("Dishes @home", { to: "Weed @garden" });
  await phone.tap("Keywords");
  await phone.submit("Elevation of home", "1");
  await phone.find(/1 task that you moved stays where you put it/);
  await phone.screenshot("/tmp/scratch/drops/offer.png");
  await phone.tap("Let it follow", "Tasks");
  expect(rowTexts(phone).at(-1)).toBe("Dishes @home");
});
