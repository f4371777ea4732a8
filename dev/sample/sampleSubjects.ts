export type SampleSubject = {
  name: string;
  emoji: string;
  /** Relative frequency of the subject's logs. */
  weight: number;
  notes: string[];
  archived?: boolean;
};

export const SAMPLE_SUBJECTS: SampleSubject[] = [
  {
    name: "Math",
    emoji: "📐",
    weight: 9,
    notes: ["Integration by parts", "Past paper", "Vectors, set 4"],
  },
  {
    name: "English",
    emoji: "📖",
    weight: 6,
    notes: ["Essay outline", 'Close reading, "Ozymandias"'],
  },
  { name: "Biology", emoji: "🧬", weight: 5, notes: ["Cell division, ch. 6", "Lab report"] },
  { name: "History", emoji: "🏛️", weight: 3, notes: ["Flashcards", "Source analysis"] },
  { name: "Chemistry", emoji: "🧪", weight: 3, notes: ["Titration problems", "Reaction rates"] },
  { name: "Physics", emoji: "🔭", weight: 2, notes: ["Circular motion", "Mock exam review"] },
  { name: "Spanish", emoji: "💬", weight: 2, notes: ["Vocabulary", "Pretérito vs imperfecto"] },
  { name: "Economics", emoji: "📊", weight: 1, notes: ["Elasticity", "Case study"] },
  { name: "Programming", emoji: "💻", weight: 1, notes: ["Recursion exercises", "Sorting"] },
  {
    name: "Music theory",
    emoji: "🎵",
    weight: 1,
    notes: ["Intervals", "Cadences"],
    archived: true,
  },
];
