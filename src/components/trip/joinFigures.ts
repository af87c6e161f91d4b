const NO_BREAK_SPACE = '\u00a0';

/** `14:05 · 5.0 km · 11 min`, without the absent figures. A line breaks only between figures. */
export function joinFigures(figures: (string | false | null | undefined)[]): string {
  return figures
    .flatMap((figure) => (figure ? figure.replace(/ /g, NO_BREAK_SPACE) : []))
    .join(`${NO_BREAK_SPACE}· `);
}
