import { expect, test } from "vitest";

import { buildSubject } from "../../../test/builders";
import { reassignSortOrders } from "./subjectOrder";

test("swapping two subjects leaves an archived one between them unchanged", () => {
  const subjects = ["first", "archived", "last"].map((id, sortOrder) =>
    buildSubject({ id, sortOrder }),
  );
  expect(reassignSortOrders(subjects, ["last", "first"])).toMatchObject([
    { id: "last", sortOrder: 0 },
    { id: "first", sortOrder: 2 },
  ]);
});
