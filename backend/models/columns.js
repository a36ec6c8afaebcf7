import { DataTypes } from 'sequelize';

// Functions, because Sequelize writes into the column definitions that it is given.
export const primaryKey = (type) => ({ type, primaryKey: true });
export const uuidKey = () => ({ ...primaryKey(DataTypes.UUID), defaultValue: DataTypes.UUIDV4 });
export const serialKey = () => ({ ...primaryKey(DataTypes.BIGINT), autoIncrement: true });
