/** Who is expected, or once a visit is complete, who came, as its report says. */
export const crewOf = ({ state, attendance, crew }) => (state === 'completed' ? attendance : crew);
