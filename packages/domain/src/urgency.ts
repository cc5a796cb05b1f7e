export const URGENCIES = ['self-harm', 'emergency'] as const;
export type Urgency = (typeof URGENCIES)[number];

// Korean patterns avoid everyday phrases that contain the same syllables, such as 혼자살아요.
const PATTERNS: Record<Urgency, RegExp[]> = {
  'self-harm': [
    /(^|[^가-힣])(자살|자해)/,
    /(죽고|죽어\s?버리고|사라지고)\s?싶|살기\s?싫|살고\s?싶지\s?않/,
    /목숨을?\s?끊|극단적인?\s?(선택|생각)|손목을?\s?(긋|그었|그어)|삶을\s?끝/,
    /\b(suicid|self[- ]?harm)/,
    /\b(kill(ing)?|harm(ing)?|cutting|hurting|to hurt|to cut) myself\b/,
    /\b(want(s|ed)? to die|(end(ing)?|tak(e|ing)) my (own )?life|better off dead)\b/,
    /\b(don['’]?t|do not|no longer) want to (live|be alive)\b/,
  ],
  emergency: [
    /숨[을이]?\s?(잘\s?)?(못\s?쉬|안\s?쉬|막[혀히]|쉬기가?\s?(너무\s?)?(힘|어[렵려]))|호흡\s?곤란/,
    /가슴[이을에]?\s?((너무|심하게|갑자기)\s?)?(아[프파픈]|통증|쥐어|조[여이]|짓[누눌])|흉통/,
    /의식[이을]?\s?(없|잃|흐)|쓰러[졌져]|실신|심정지|심장\s?마비|경련을|발작을|경기를\s?일으/,
    /피를\s?토|토혈|객혈|(피가|출혈이)\s?(안\s?멈|멈추지\s?않)|입술이\s?파[래랗]/,
    /말이\s?어눌|(한쪽|반신|얼굴)[^.\n]{0,8}마비|아나필락시스|과다\s?복용|음독/,
    /(건전지|배터리|자석|세제|락스|농약)[을를]?\s?(삼[켰킨켜]|마[셨신셔]|먹었)/,
    /\b(can['’]?t|cannot|can not|unable to|struggling to) breathe\b/,
    /\b(not|stopped|trouble|difficulty) breathing\b/,
    /\b(chest (pain|pressure|hurts)|pain in (my|his|her|the) chest|heart attack|having a stroke)/,
    /\b(unconscious|unresponsive|passed out|collapsed|seizures?|convuls\w+|choking)\b/,
    /\b(slurred speech|face (is )?drooping|anaphyla|overdos|lips (are|turned) blue)/,
    /\b((vomit(ing|ed)|cough(ing|ed) up) blood|(won['’]?t|will not) stop bleeding)\b/,
    /\bswallowed (an? |some )?(button )?(batter|magnet|bleach|poison)/,
  ],
};

/** Returns the kinds of urgent wording in `text`. It is a prompt to call for help, not triage. */
export function detectUrgencies(text: string): Urgency[] {
  const normalizedText = text.normalize('NFC').toLowerCase();
  return URGENCIES.filter((urgency) =>
    PATTERNS[urgency].some((pattern) => pattern.test(normalizedText)),
  );
}
