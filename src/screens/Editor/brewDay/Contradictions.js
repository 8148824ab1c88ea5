import { useShallow } from "zustand/react/shallow";
import Notice from "../../../components/Notice.js";
import { selectContradictions } from "../../../stores/editorSelectors.js";
import { useEditor } from "../session.js";

// By the stage whose reading completes the contradiction: [what, what to check].
const MESSAGES = {
  preBoil: {
    yieldAbove100: [
      "Rendimento acima de 100%.",
      "O malte não tem tanto extrato. Confira a leitura, com o mosto bem misturado e ainda sem açúcares.",
    ],
    preBoilBelowWater: [
      "Densidade abaixo da água.",
      "Confira a leitura e a temperatura da amostra.",
    ],
  },
  postBoil: {
    volumeGrew: [
      "O volume aumentou na fervura.",
      "Confira os dois volumes, ou registre a água que você juntou.",
    ],
    extractGained: [
      "O extrato aumentou na fervura.",
      "Ferver não cria açúcar: confira as leituras de antes e de depois.",
    ],
    extractLost: [
      "O extrato diminuiu na fervura.",
      "Só a água evapora: confira as leituras de antes e de depois.",
    ],
    postBoilAboveGrain: [
      "Mais extrato do que o malte tem.",
      "Confira o volume e a densidade.",
    ],
    postBoilBelowSugar: [
      "Densidade baixa demais.",
      "Não sobra extrato para o malte: confira a leitura.",
    ],
  },
  fermenter: {
    fermenterAboveKettle: [
      "Mais mosto no fermentador do que saiu da fervura.",
      "Confira os dois volumes.",
    ],
    efficiencyAbove100: [
      "Eficiência acima de 100%.",
      "Confira este volume e a densidade do fim da fervura.",
    ],
  },
  fermented: {
    fgAboveOg: [
      "FG acima da OG.",
      "A fermentação só baixa a densidade: confira as duas leituras.",
    ],
  },
};

export default function Contradictions({ stage }) {
  const names = useEditor(
    useShallow((state) =>
      selectContradictions(state).filter((name) => name in MESSAGES[stage]),
    ),
  );
  return names.map((name) => {
    const [title, text] = MESSAGES[stage][name];
    return (
      <Notice
        key={name}
        testID="contradiction"
        tone="error"
        title={title}
        text={text}
      />
    );
  });
}
