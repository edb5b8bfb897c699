import { liveViews } from "@/core/db/queries/views";
import { withTypedTokens } from "@/core/domain/records/filter";
import { newRecord } from "@/core/domain/records/new-records";
import type { Filter, SavedView } from "@/core/domain/records/records";
import { RECORDS } from "@/core/domain/records/declaration";
import { Refusal } from "@/core/domain/refusal";
import { checkedLength, MAX_TEXT, storable } from "@/core/domain/records/task-input";
import { normalName } from "@/core/domain/text/tokens";

import type { Change } from "../change";
import type { Query } from "../query";
import type { Outcome, Workspace } from "../workspace";

export const MAX_VIEW_NAME = RECORDS.savedView.fields.name.max;

export const viewsQuery: Query<SavedView[]> = { key: ["views"], topics: ["savedView"], run: liveViews };

/** It goes last. */
export function saveView(workspace: Workspace, name: string, filter: Filter): Promise<Outcome<{ id: string }>> {
  return workspace.change("Save view", async (change) => {
    const views = await editableViews(change);
    const view: SavedView = {
      ...newRecord(change.newId(), change.now),
      name: checkedViewName(name, views),
      filter: checkedFilter(filter),
      position: (views.at(-1)?.position ?? -1) + 1,
      createdAt: change.now,
    };
    await change.create("savedView", [view]);
    return { id: view.id };
  });
}

export function renameView(workspace: Workspace, id: string, name: string): Promise<Outcome> {
  return workspace.change("Rename view", async (change) => {
    const views = await editableViews(change);
    const others = views.filter((view) => view.id !== id);
    await change.editAll("savedView", [find(views, id)], { name: checkedViewName(name, others) });
  });
}

export function deleteView(workspace: Workspace, id: string): Promise<Outcome> {
  return workspace.change("Delete view", async (change) =>
    change.editAll("savedView", [find(await editableViews(change), id)], { deletedAt: change.now }),
  );
}

/** Puts a view at an index of the list. */
export function moveView(workspace: Workspace, id: string, index: number): Promise<Outcome> {
  return workspace.change("Move view", async (change) => {
    const views = await editableViews(change);
    const moved = find(views, id);
    const order = views.filter((view) => view !== moved);
    order.splice(Math.max(0, index), 0, moved);
    const edits = order.map((record, position) => ({ record, patch: { position } }));
    await change.edit(
      "savedView",
      edits.filter(({ record }) => record === moved),
    );
    // Making room must not bring back a view that another device has deleted.
    await change.edit(
      "savedView",
      edits.filter(({ record }) => record !== moved),
      "automatic",
    );
  });
}

/** Without Pro, views can be opened but not changed. */
function editableViews({ db }: Change): Promise<SavedView[]> {
  const isPro = db.keywords.limit === null;
  if (!isPro) throw new Refusal("Saving and changing views needs Pro.");
  return liveViews(db);
}

function find(views: readonly SavedView[], id: string): SavedView {
  const view = views.find((other) => other.id === id);
  if (!view) throw new Refusal("That view has been deleted.");
  return view;
}

function checkedViewName(typed: string, others: readonly SavedView[]): string {
  const name = storable(typed).replace(/\s+/g, " ").trim();
  if (name === "") throw new Refusal("A view needs a name.", "name");
  const namesake = others.find((view) => normalName(view.name) === normalName(name));
  if (namesake) throw new Refusal(`You already have a view called “${namesake.name}”.`, "name");
  return checkedLength(name, MAX_VIEW_NAME, "A view's name", "name");
}

function checkedFilter(typed: Filter): Filter {
  const filter = withTypedTokens(typed);
  return { ...filter, query: checkedLength(storable(filter.query), MAX_TEXT, "A view's search text", "query") };
}
