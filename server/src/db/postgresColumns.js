import { OperationNodeTransformer, RawNode } from 'kysely';

const AS_IN_SQLITE = { text: 'text collate "C"', integer: 'bigint', real: 'double precision' };

class ColumnTypes extends OperationNodeTransformer {
  transformColumnDefinition(node, queryId) {
    const column = super.transformColumnDefinition(node, queryId);
    const type = AS_IN_SQLITE[column.dataType.dataType];
    return type ? { ...column, dataType: RawNode.createWithSql(type) } : column;
  }
}

/** A Kysely plugin that gives a migration's columns SQLite's meaning: byte-order text and 64-bit numbers. */
export const postgresColumns = {
  transformQuery: ({ node, queryId }) => new ColumnTypes().transformNode(node, queryId),
  transformResult: async ({ result }) => result,
};
