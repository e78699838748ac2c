/**
 * Finds drawn on a 400-unit square, standing on a shelf at y = 330. The classes are coloured by
 * drawFind: `main` and `dark` take the find's own colour.
 */
export const SHAPES = {
  lamp: `<path class="brass" d="M195 160h10v50h-10zM158 330q0-16 28-18h28q28 2 28 18z"/>
    <path class="main" d="M188 198h24q42 44 26 84q-8 22-24 32h-28q-16-10-24-32q-16-40 26-84z"/>
    <path class="cream" d="M156 68h88l42 108H114z"/><path class="dark" d="M117 168h166l4 10H113zM156 66h88l3 8h-94z"/>
    <path class="shine" d="M184 222q-18 28-10 56"/>`,
  vase: `<path class="main" d="M164 76h72q-20 24-16 52q62 50 46 122q-10 50-36 80h-60q-26-30-36-80q-16-72 46-122q4-28-16-52z"/>
    <path class="cream" d="M133 206h134l1 12H132zM135 256h130l-3 12H138z"/><ellipse class="dark" cx="200" cy="77" rx="36" ry="7"/>
    <path class="cream" d="M160 228l9 9-9 9-9-9zM200 228l9 9-9 9-9-9zM240 228l9 9-9 9-9-9z"/><path class="shine" d="M178 152q-20 16-26 38"/>`,
  teapot: `<path class="handle" d="M272 208q62-18 56 32t-62 46"/><path class="main" d="M132 288q-40-8-46-52q-2-28-24-40h32q16 12 20 32q4 10 22 8z"/>
    <path class="main" d="M160 176h80q50 30 46 84q-4 46-40 70h-92q-36-24-40-70q-4-54 46-84z"/><path class="dark" d="M156 178q44-44 88 0z"/>
    <circle class="brass" cx="200" cy="148" r="11"/><circle class="petals" cx="200" cy="254" r="24"/><circle class="brass" cx="200" cy="254" r="10"/>
    <path class="shine" d="M156 202q-20 16-22 42"/>`,
  bowl: `<path class="main" d="M76 196h248q-8 92-76 126v8h-96v-8q-68-34-76-126z"/><ellipse class="cream" cx="200" cy="196" rx="128" ry="20"/>
    <ellipse class="dark" opacity=".25" cx="200" cy="198" rx="114" ry="13"/><circle class="petals" cx="200" cy="270" r="18"/>
    <circle class="petals" cx="140" cy="258" r="12"/><circle class="petals" cx="260" cy="258" r="12"/>`,
  clock: `<path class="wood" d="M58 318v-24q56-6 64-64q10-84 78-84t78 84q8 58 64 64v24z"/><path class="dark" d="M50 314h300v16H50z"/>
    <circle class="brass" cx="200" cy="230" r="64"/><circle class="cream" cx="200" cy="230" r="56"/>
    <circle class="ink" cx="200" cy="230" r="46" stroke-dasharray="3 21.1" stroke-width="9"/><path class="ink" stroke-width="5" d="M178 214l22 16 30-24"/>`,
  chair: `<path class="wood" d="M138 70h12l4 170-12 90h-10l8-90zM250 70h12l-2 170 8 90h-10l-12-90zM146 284h108v8H146zM172 100h7v124h-7zM197 100h7v124h-7zM222 100h7v124h-7z"/>
    <path class="main" d="M130 66q70-20 140 0v42q-70-16-140 0z"/><rect class="main" x="120" y="216" width="160" height="24" rx="12"/><path class="wood" d="M126 236h148v12H126z"/>`,
  books: `<path class="main" d="M96 138h44v192H96zM222 160l38-10 46 170-38 10z"/><path class="wood" d="M142 116h36v214h-36z"/><path class="dark" d="M180 146h40v184h-40z"/>
    <path class="brass" d="M96 156h44v5H96zM96 306h44v5H96zM104 182h28v34h-28zM142 136h36v4h-36zM142 146h36v4h-36zM142 300h36v4h-36zM188 176h24v56h-24zM228 182l38-10 2 6-38 10zM261 304l38-10 2 6-38 10z"/>`,
  record: `<circle fill="#23201f" cx="240" cy="230" r="96"/><circle fill="none" stroke="#4a4543" cx="240" cy="230" r="80"/><circle fill="none" stroke="#4a4543" cx="240" cy="230" r="60"/>
    <circle class="brass" cx="244" cy="230" r="30"/><path class="main" d="M52 130h196v200H52z"/><circle class="cream" cx="150" cy="240" r="52"/>
    <path class="dark" d="M52 270l60-44 44 36 36-24 56 42v50H52z"/><path class="cream" d="M70 148h100v9H70zM70 164h60v6H70z"/>`,
  radio: `<rect class="main" x="72" y="166" width="256" height="156" rx="34"/><path class="dark" d="M102 322h30v8h-30zM268 322h30v8h-30z"/>
    <rect class="cream" x="94" y="190" width="118" height="108" rx="16"/><path class="ink" opacity=".45" stroke-width="4" d="M106 210h94M106 227h94M106 244h94M106 261h94M106 278h94"/>
    <circle class="brass" cx="268" cy="226" r="38"/><circle class="cream" cx="268" cy="226" r="31"/><path class="ink" stroke-width="4" d="M268 226l16-20"/>
    <circle class="dark" cx="246" cy="290" r="11"/><circle class="dark" cx="290" cy="290" r="11"/>`,
  jar: `<path class="main" opacity=".8" d="M160 132h80q0 16 14 24q14 8 14 28v124q0 22-22 22h-92q-22 0-22-22V184q0-20 14-28q14-8 14-24z"/>
    <rect fill="#9ba1a3" x="154" y="102" width="92" height="32" rx="6"/><path class="ink" opacity=".25" stroke-width="2" d="M156 113h88M156 123h88"/>
    <ellipse fill="none" stroke="#fff" opacity=".6" stroke-width="3" cx="204" cy="240" rx="36" ry="26"/><path class="shine" d="M150 190v106"/>`,
  painting: `<path class="brass" d="M62 110h276v220H62z"/><path class="wood" d="M78 126h244v188H78z"/><path class="cream" d="M86 134h228v172H86z"/>
    <circle class="brass" cx="262" cy="178" r="18"/><path class="main" d="M86 250l62-74 54 62 34-30 78 58v40H86z"/><path class="dark" d="M86 276q62-34 118-4t110 0v34H86z"/>`,
  suitcase: `<path class="handle" d="M166 168v-26h68v26"/><rect class="main" x="70" y="164" width="260" height="166" rx="18"/>
    <path class="wood" d="M112 164h20v166h-20zM268 164h20v166h-20z"/><path class="brass" d="M108 206h28v20h-28zM264 206h28v20h-28z"/>
    <circle class="cream" cx="176" cy="276" r="22"/><path class="dark" d="M204 212l46 8-5 30-46-8z"/>`,
  quilt: `<rect class="cream" x="84" y="98" width="232" height="232" rx="8"/><path class="main" d="M200 214l-30-30v-60l30 30 30-30v60h60l-30 30 30 30h-60v60l-30-30-30 30v-60h-60l30-30-30-30h60z"/>
    <path class="dark" d="M200 172l42 42-42 42-42-42zM100 114h36v36h-36zM264 114h36v36h-36zM100 278h36v36h-36zM264 278h36v36h-36z"/><path class="brass" d="M186 200h28v28h-28z"/>`,
  camera: `<path fill="#b9bdbf" d="M84 186h70l14-26h64l14 26h70v36H84zM104 174h30v12h-30z"/><path class="dark" d="M84 220h232v96H84z"/><path fill="#b9bdbf" d="M84 314h232v16H84z"/>
    <circle fill="#d9dcdd" cx="200" cy="258" r="58"/><circle fill="#23201f" cx="200" cy="258" r="48"/><circle class="main" cx="200" cy="258" r="26"/>
    <path fill="#23201f" d="M270 195h32v17h-32z"/><path class="shine" d="M186 254q2-10 12-12"/>`,
} as const;

export type Shape = keyof typeof SHAPES;
