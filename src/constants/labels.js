// What a brewer reads for each stored value. Key order is the order on screen.

export const FERMENTABLE_TYPES = {
  grain: "Malte",
  extract: "Extrato",
  sugar: "Açúcar",
  adjunct: "Adjunto",
};

export const HOP_USES = {
  boil: "Fervura",
  late: "Tardia",
  whirlpool: "Whirlpool",
  dryhop: "Dry hop",
};

export const HOP_FORMS = { pellet: "Pellet", leaf: "Flor" };

export const COLOUR_UNITS = { EBC: "EBC", SRM: "SRM" };

export const EQUIPMENT_LABELS = {
  efficiencyPct: "Eficiência",
  boilOffLph: "Evaporação",
  deadSpaceL: "Espaço morto",
  fermenterLossL: "Perda no fermentador",
  grainAbsLpkg: "Absorção dos grãos",
  mashRatioLpkg: "Espessura da mostura",
  hopAbsLpkg: "Absorção do lúpulo",
};

export const NO_RANGES_NOTE =
  "Este estilo não tem faixas próprias: os números variam conforme o estilo base.";

export const BJCP_CREDIT =
  "Nomes e números: Beer Judge Certification Program (BJCP), guia de 2015 e estilos provisórios. As descrições são resumos escritos por um modelo de IA, não o texto oficial.";
