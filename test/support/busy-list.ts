import * as core from "@/core";
import * as calendar from "@/core/domain/dates/calendar";
import { NO_FILTER } from "@/core/domain/records/filter";

const TASKS: Record<string, [elevation: number, lines: string]> = {
  taxes: [
    8.6,
    `Send the VAT return tomorrow; Find last year's donation receipts; Ask Priya about the home office allowance #call`,
  ],
  work: [
    7.1,
    `Review Jonas's pull request today; Prepare slides for the board friday; Reply to the landlord about the office lease;
    Team check-in every wednesday 3pm; Read https://docs.example.org/d/1A2b3C4d5E6f7G8h9I/edit?usp=sharing;
    Write the job advert for a second designer #deep; Submit February's expenses; Book a room for the retrospective;
    Give Mei feedback on her talk; Renew the domain names on 28 march; Update the onboarding checklist;
    Chase the unpaid invoice #call; Plan the customer interviews; Archive the old wiki; Order a new monitor;
    Agree the holiday rota; Write up what we learned from the outage, and send it round before the review #deep;
    Compare the two hosting quotes; Thank the beta testers; Clean up the sales dashboard; Sign the contractor's agreement;
    Outline the conference talk; Set the goals for April; Answer the security questionnaire; Cancel unused licences`,
  ],
  health: [
    6.2,
    `Book the dentist #call; Pick up the prescription today #errand; Run every saturday; Get an eye test;
    Order contact lenses; Find a physio near the office; Try the new swimming pool; Ask about the blood test #call;
    Replace my running shoes; Claim for the glasses`,
  ],
  family: [
    5.8,
    `Call Mum every sunday; Buy Leo's birthday present by 19 march #errand; Sign the school trip form tomorrow;
    Find a babysitter for the 27th; Print photos for Grandpa; Book swimming lessons; Plan Easter lunch;
    Return Anna's ladder; Label the school uniform; Invite the neighbours round; Reply to the wedding invitation;
    Mend the kite`,
  ],
  money: [
    5.2,
    `Compare car insurance; Move savings to a better rate; Cancel the streaming trial monday; Check the pension statement;
    Pay Sam back for the tickets; Update the budget; Dispute the parking fine; Sell the old camera;
    Read the electricity meter; Make a will`,
  ],
  home: [
    4.4,
    `Put the bins out every wednesday; Call the plumber friday 2pm #call; Descale the kettle; Hang the hall mirror;
    Buy light bulbs #errand; Test the smoke alarms; Defrost the freezer; Take the coats to be cleaned #errand;
    Oil the back door; Get a quote for the roof; Clear out the loft; Paint the spare room; Fix the wobbly chair;
    Wash the windows; Order a water filter; Bleed the radiators; Recycle the batteries #errand; Measure for blinds`,
  ],
  travel: [
    4,
    `Renew the passport by 1 april; Book the night train to Vienna; Find a flat in Lisbon; Check the travel insurance;
    Ask Tom to feed the cat; Download offline maps; Buy a plug adapter #errand; Reserve museum tickets;
    Mend the suitcase wheel; Learn ten words of Portuguese`,
  ],
  reading: [
    3,
    `Finish Middlemarch; Read [the sourdough guide](https://example.org/sourdough); Return the library books saturday;
    Choose the book club's next novel; Catch up on saved articles; Lend Ida the atlas; Order the new translation;
    Copy out my highlights; Try a book of poems; Sort the shelves`,
  ],
  garden: [
    2.1,
    `Order seed potatoes; Prune the apple tree; Turn the compost; Sow tomatoes indoors; Sharpen the shears;
    Repot the fig; Mend the fence; Put up the bird box; Clean the water butt; Plan the herb bed`,
  ],
  someday: [
    1,
    `Learn the oboe; Walk the coast path; Build a canoe; Take a pottery class; See the northern lights;
    Scan the family albums; Keep bees; Write a short story; Cycle to the sea`,
  ],
};

const PLAN_NOTES = `Keep it to **two pages**. The board cares most about:

- hiring, and *when* it pays back
- what we will stop doing

Start from [last quarter's plan](https://example.org/plans/q1).`;

/** The 120 open tasks of a busy person on 10 March 2027, for judging how screens look when they are full. */
export async function addBusyList(workspace: core.Workspace) {
  const read = core.lineReader(calendar, workspace, { dayFirst: true, weekStart: 1 });
  for (const [keyword, [elevation, lines]] of Object.entries(TASKS)) {
    for (const line of lines.split(/;\s+/).reverse()) {
      const { task } = read(line);
      await core.addTask(workspace, { ...task, text: task.text.replace(/( #\w+)?$/, ` @${keyword}$1`) });
    }
    await core.setElevation(workspace, keyword, elevation);
  }
  await core.addTask(workspace, { text: "Pay the nursery @money", dueAt: "2027-03-09" });
  await core.addTask(workspace, { text: "Post the meter form @home #errand", dueAt: "2027-03-05" });
  const plan = await core.addTask(workspace, { text: "Draft the Q2 plan @work #deep", notes: PLAN_NOTES });
  await core.addOutline(workspace, "List the three goals\nCost the hires\n[x] Collect the numbers", plan.id);
  await core.addOutline(workspace, "[x] Water the fern @home\n".repeat(5));
  await core.deleteTasks(workspace, [(await core.addTask(workspace, { text: "Buy a fax machine" })).id]);
  await core.saveView(workspace, "Errands", { ...NO_FILTER, tagIds: ["errand"] });
}
