import { DEFAULT_EMOJI } from "../subject/emoji";
import { pickNextColor } from "../subject/palette";
import type { Subject, SubjectFields } from "../subject/subject";
import { toNameKey } from "../subject/subjectName";
import { type FileResult, MAX_NEW_SUBJECTS } from "./importErrors";
import type { ImportRecord } from "./importRecords";
import { memoize } from "./memoize";

export type SubjectMatches = {
  newSubjects: SubjectFields[];
  /** Returns an element of the stored subjects or of `newSubjects`. */
  getSubject(record: ImportRecord): SubjectFields;
};

/** The records that share a name key and an emoji. */
type RecordGroup = { name: string; emoji: string; lastDate: string; subject?: SubjectFields };

type GroupsByEmoji = Map<string, RecordGroup>;

function groupRecords(
  records: readonly ImportRecord[],
  getNameKey: (name: string) => string,
): Map<string, GroupsByEmoji> {
  const groupsByNameKey = new Map<string, GroupsByEmoji>();
  for (const { name, emoji, date } of records) {
    const nameKey = getNameKey(name);
    const groupsByEmoji: GroupsByEmoji = groupsByNameKey.get(nameKey) ?? new Map();
    const group = groupsByEmoji.get(emoji) ?? { name, emoji, lastDate: date };
    if (date > group.lastDate) group.lastDate = date;
    groupsByEmoji.set(emoji, group);
    groupsByNameKey.set(nameKey, groupsByEmoji);
  }
  return groupsByNameKey;
}

/** Groups with an emoji come first, and among them the most recent: it gets the active subject. */
function compareGroups(first: RecordGroup, second: RecordGroup): number {
  if (first.emoji === "" || second.emoji === "") return first.emoji === "" ? 1 : -1;
  return Date.parse(second.lastDate) - Date.parse(first.lastDate);
}

/** `namesakes` share the group's name key, with the active one first. */
function findNamesake(
  group: RecordGroup,
  namesakes: readonly SubjectFields[],
  groupsByEmoji: GroupsByEmoji,
): SubjectFields | undefined {
  if (group.emoji === "") return namesakes[0];
  const matchedSubjects = Array.from(groupsByEmoji.values(), ({ subject }) => subject);
  // A namesake that no other group matches has had its emoji changed since the export.
  const isUnmatched = (subject: SubjectFields): boolean =>
    !groupsByEmoji.has(subject.emoji) && !matchedSubjects.includes(subject);
  return namesakes.find(({ emoji }) => emoji === group.emoji) ?? namesakes.find(isUnmatched);
}

export function matchSubjects(
  records: readonly ImportRecord[],
  storedSubjects: readonly Subject[],
): FileResult<SubjectMatches> {
  const getNameKey = memoize(toNameKey);
  const groupsByNameKey = groupRecords(records, getNameKey);
  const newSubjects: SubjectFields[] = [];

  for (const [nameKey, groupsByEmoji] of groupsByNameKey) {
    const namesakes: SubjectFields[] = storedSubjects
      .filter(({ name }) => getNameKey(name) === nameKey)
      .sort((first, second) => Number(first.archived) - Number(second.archived));

    for (const group of [...groupsByEmoji.values()].sort(compareGroups)) {
      group.subject = findNamesake(group, namesakes, groupsByEmoji);
      if (group.subject) continue;
      if (newSubjects.length === MAX_NEW_SUBJECTS) return { error: { code: "tooManySubjects" } };
      group.subject = {
        name: group.name,
        emoji: group.emoji || DEFAULT_EMOJI,
        color: pickNextColor([...storedSubjects, ...newSubjects]),
        archived: namesakes.length > 0,
      };
      newSubjects.push(group.subject);
      namesakes.push(group.subject);
    }
  }

  function getSubject({ name, emoji, line }: ImportRecord): SubjectFields {
    const subject = groupsByNameKey.get(getNameKey(name))?.get(emoji)?.subject;
    if (!subject) throw new Error(`The record at line=${line} was not passed to matchSubjects`);
    return subject;
  }

  return { value: { newSubjects, getSubject } };
}
