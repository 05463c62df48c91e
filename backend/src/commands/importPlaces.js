export const usage = "import-places FILE";
export const summary = "Load a list of shops";
export const operands = ["FILE"];
export const options = {};

export const run = async ({ settings: _settings, operands: _operands, options: _options }) => {};
