import { FoldedTasks } from "@/components/lists/folded-tasks";
import type { ListFilter } from "@/core/domain/records/filter";
import type { Filter } from "@/core/domain/records/records";
import type { Range } from "@/core/domain/records/task-row";
import { countedSearchQuery } from "@/core";

interface OtherCarriersProps {
  /** Asks only for the keyword or tag. */
  filter: Filter;
  isListEmpty: boolean;
}

/** The tasks with a keyword or tag that the ranked list never holds, though Keywords counts them. */
export function OtherCarriers({ filter, isListEmpty }: OtherCarriersProps) {
  const among = (part: Partial<ListFilter>) => (range: Range) =>
    countedSearchQuery({ filter: { ...filter, ...part } }, range);
  return (
    <>
      <FoldedTasks
        label="Subtasks"
        words="in subtasks"
        queryFor={among({ status: ["open"], nested: true })}
        startsOpen
      />
      <FoldedTasks label="Snoozed" words="snoozed" queryFor={among({ status: ["snoozed"] })} startsOpen={isListEmpty} />
      {isListEmpty && <FoldedTasks label="Completed" words="completed" queryFor={among({ status: ["done"] })} />}
    </>
  );
}
