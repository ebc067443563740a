import { RANKING_POINTS, type LibraryContentType, type LibraryQuery, type QueryClause } from '@daymark/domain';
import { sql, type RawBuilder } from 'kysely';

/** The tsvector labels of each field. */
const FIELD_LABELS = { title: 'A', summary: 'B', any: '' } as const;

// Clauses hold only letters and digits, so a word needs no escaping inside a tsquery.
function buildClauseQuery({ alternatives, prefix }: QueryClause, label: string): RawBuilder<unknown> {
  const quoteWord = (word: string): string => (label ? `'${word}':${label}` : `'${word}'`);
  const wordsQuery = alternatives.map((words) => `(${words.map(quoteWord).join(' & ')})`).join(' | ');
  const stemmedQuery = sql`to_tsquery('english', ${wordsQuery})`;
  return prefix ? sql`(${stemmedQuery} || to_tsquery('simple', ${`'${prefix}':*${label}`}))` : stemmedQuery;
}

function buildTextMatch(
  clauses: QueryClause[],
  field: keyof typeof FIELD_LABELS,
  operator: '&&' | '||' = '&&',
): RawBuilder<boolean> {
  const queries = clauses.map((clause) => buildClauseQuery(clause, FIELD_LABELS[field]));
  return sql`search_vector @@ (${sql.join(queries, sql.raw(` ${operator} `))})`;
}

export function buildClauseMatch({ clauses }: LibraryQuery, required: 'every' | 'some'): RawBuilder<boolean> {
  return clauses.length > 0 ? buildTextMatch(clauses, 'any', required === 'every' ? '&&' : '||') : sql`false`;
}

export function buildTopicGuideMatch({ topicWeights }: LibraryQuery): RawBuilder<boolean> {
  const topics = topicWeights.map(({ topic }) => topic);
  return topics.length > 0 ? sql`(content_type = 'guide' and topics && ${topics}::text[])` : sql`false`;
}

function awardPoints(condition: RawBuilder<unknown>, points: number): RawBuilder<number> {
  return sql`case when ${condition} then ${points}::real else 0 end`;
}

function buildScore({ clauses, topicWeights }: LibraryQuery): RawBuilder<number> {
  const topicPoints = sql`case when has_assigned_topics
    then ${RANKING_POINTS.assignedTopic}::real else ${RANKING_POINTS.topic}::real end`;
  const terms = [
    sql`0::real`,
    ...topicWeights.map(
      ({ topic, weight }) => sql`${awardPoints(sql`${topic} = any(topics)`, weight)} * ${topicPoints}`,
    ),
    ...clauses.map(
      (clause) => sql`case when ${buildTextMatch([clause], 'title')} then ${RANKING_POINTS.clauseInTitle}::real
        else ${awardPoints(buildTextMatch([clause], 'summary'), RANKING_POINTS.clauseInSummary)} end`,
    ),
    ...(clauses.length > 1 ? [awardPoints(buildTextMatch(clauses, 'title'), RANKING_POINTS.wholeQueryInTitle)] : []),
  ];
  return sql`(${sql.join(terms, sql` + `)})`;
}

/** Returns the `order by` list for the matches of `contentType`. `topic` is the one that the request is limited to. */
export function buildOrder(query: LibraryQuery, contentType: LibraryContentType, topic?: string): RawBuilder<unknown> {
  const topics = query.topicWeights.map((topicWeight) => topicWeight.topic);
  const score = buildScore(query);
  const tieBreakers = sql`has_assigned_topics, starter_index is null,
    array_position(topics, ${topic ?? topics[0] ?? null}::text), starter_index, octet_length(title), id`;
  if (contentType !== 'guide' || topics.length < 2) return sql`${score} desc, ${tieBreakers}`;

  const bestTopic = sql`case ${sql.join(
    topics.map((id) => sql`when ${id} = any(topics) then ${id}::text`),
    sql` `,
  )} end`;
  const isLeader = sql`topics && ${topics}::text[]
    and row_number() over (partition by ${bestTopic} order by ${score} desc, ${tieBreakers}) = 1`;
  return sql`${score} + ${awardPoints(isLeader, RANKING_POINTS.topicLeader)} desc, ${tieBreakers}`;
}
