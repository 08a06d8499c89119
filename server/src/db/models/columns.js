import { DataTypes } from 'sequelize';

// Migrations own the constraints and indexes; models only name columns and their types.

export const uuidKey = () => ({
  type: DataTypes.UUID,
  primaryKey: true,
  defaultValue: DataTypes.UUIDV4,
});

export const keyPart = (type) => ({ type, primaryKey: true });

/** Order of creation, which stays exact when rows share an instant. */
export const position = () => ({ type: DataTypes.BIGINT, autoIncrement: true });

export const flag = () => ({ type: DataTypes.BOOLEAN, defaultValue: false });

export const counter = () => ({ type: DataTypes.INTEGER, defaultValue: 0 });

export const list = (type = DataTypes.TEXT) => ({ type: DataTypes.ARRAY(type), defaultValue: [] });
