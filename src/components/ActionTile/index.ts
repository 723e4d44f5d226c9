export { ActionTile, type ActionTileProps } from './ActionTile';
