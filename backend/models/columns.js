import { DataTypes } from 'sequelize';

// Functions, because Sequelize writes into the column definitions that it is given.
export const primaryKey = (type) => ({ type, primaryKey: true });
export const uuidKey = () => ({ ...primaryKey(DataTypes.UUID), defaultValue: DataTypes.UUIDV4 });
export const serialKey = () => ({ ...primaryKey(DataTypes.BIGINT), autoIncrement: true });

/** Query options that hold a row until the transaction ends, while others may still refer to it. */
export const locked = (transaction) => ({ transaction, lock: transaction.LOCK.NO_KEY_UPDATE });
