/** An SQL expression for the timestamp `column` in ISO 8601, in UTC. */
export function formatTimestampColumn(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
