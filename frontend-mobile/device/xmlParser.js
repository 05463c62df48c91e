import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";

export const xmlParser = new DOMParser({ onError: onErrorStopParsing });
