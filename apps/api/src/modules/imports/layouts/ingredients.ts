// A comma inside parentheses or between locants, as in 메틸-N,S-디아세틸시스테인, is part of a name.
const SEPARATOR_PATTERN = /\||(?!(?<=(?:^|[-,])[A-Z\d]),[A-Z\d][-,]),(?![^(]*\))/;

// These words describe how a substance is processed (coated, granulated, micronised, dried or
// diluted). Salts and esters are different substances and stay in the name.
const PROCESSING_PATTERN =
  /^(제피|무수)|[\d.]+%|\(미분화\)|무수물$|\d+배산$|(장용성?)?(제피)?(과립|세립|펠렛)(?=[\d.]*%?$)/g;

/** Returns one spelling for each active ingredient, so that equality means the same substance. */
export function parseIngredients(text: string): string[] {
  const names = text
    .split(SEPARATOR_PATTERN)
    .map((name) => name.replace(/\s/g, '').replace(PROCESSING_PATTERN, ''));
  return [...new Set(names.filter(Boolean))];
}
