import TOWN_LABELS from "@ramen-log/domain/generated/townLabels";
import { GridLayer } from "leaflet";

import { traceLand, worldX, worldY } from "@/components/map/outline/shores";

const TILE_SIZE = 256;
const GRID_STEP = 64;
const FIRST_GRID_ZOOM = 8;
// Closer in, the outlines are too coarse and would put waterfront shops out at sea.
const LAST_SHORE_ZOOM = 12;

export const FONT_FAMILY = "-apple-system, Roboto, Helvetica, sans-serif";

const TOWNS = TOWN_LABELS.map(([lat, lng, firstZoom, en, ja = en]) => ({
  x: worldX(lng),
  y: worldY(lat),
  firstZoom,
  names: { en, ja },
}));

const fillTile = (canvas, color) => {
  canvas.fillStyle = color;
  canvas.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
};

const drawLand = (canvas, tile, palette) => {
  fillTile(canvas, palette.sea);
  canvas.beginPath();
  traceLand(canvas, tile, TILE_SIZE);
  canvas.fillStyle = palette.land;
  canvas.strokeStyle = palette.coast;
  canvas.lineJoin = "round";
  canvas.fill();
  canvas.stroke();
};

const drawGrid = (canvas, palette) => {
  canvas.fillStyle = palette.grid;
  for (let offset = 0; offset < TILE_SIZE; offset += GRID_STEP) {
    canvas.fillRect(offset, 0, 1, TILE_SIZE);
    canvas.fillRect(0, offset, TILE_SIZE, 1);
  }
};

// A name near an edge is drawn on the neighbouring tiles too, so that its halves meet.
const isNearTile = (pixel) => Math.abs(pixel - TILE_SIZE / 2) < TILE_SIZE;

const drawTowns = (canvas, tile, { palette, language }) => {
  canvas.font = `500 12px ${FONT_FAMILY}`;
  canvas.textAlign = "center";
  canvas.lineJoin = "round";
  canvas.lineWidth = 3;
  canvas.fillStyle = palette.town;
  canvas.strokeStyle = palette.land;
  for (const town of TOWNS) {
    const x = ((town.x - tile.left) / tile.side) * TILE_SIZE;
    const y = ((town.y - tile.top) / tile.side) * TILE_SIZE;
    if (tile.zoom < town.firstZoom || !isNearTile(x) || !isNearTile(y)) continue;
    const name = town.names[language];
    canvas.strokeText(name, x, y - 7);
    canvas.fillText(name, x, y - 7);
    canvas.beginPath();
    canvas.arc(x, y, 2.5, 0, 2 * Math.PI);
    canvas.fill();
  }
};

// Draws its own tiles, so it needs no network.
const GroundLayer = GridLayer.extend({
  createTile({ x, y, z }) {
    const { palette } = this.options;
    const element = document.createElement("canvas");
    element.width = element.height = Math.round(TILE_SIZE * window.devicePixelRatio);
    const canvas = element.getContext("2d");
    canvas.scale(element.width / TILE_SIZE, element.height / TILE_SIZE);
    const side = 2 ** -z;
    const tile = { left: x * side, top: y * side, side, zoom: z };
    if (z <= LAST_SHORE_ZOOM) drawLand(canvas, tile, palette);
    else fillTile(canvas, palette.land);
    if (z >= FIRST_GRID_ZOOM) drawGrid(canvas, palette);
    drawTowns(canvas, tile, this.options);
    return element;
  },
});

export const createGroundLayer = (palette, language) =>
  new GroundLayer({ palette, language, tileSize: TILE_SIZE, updateWhenIdle: false });
