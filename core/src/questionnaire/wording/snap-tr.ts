import type { Wording } from "./types";

export const snapTr: Wording = {
  id: "snap-own-tr-1",
  answers: ["Hiç", "Biraz", "Epeyce", "Çok fazla"],
  items: [
    [
      "Küçük hatalar",
      "Aslında bildiğin işlerde küçük hatalar yaptın.",
      "{name} aslında bildiği işlerde küçük hatalar yaptı.",
      "Bir soruyu atlamak ya da çıkarma yerine toplama yapmak.",
    ],
    [
      "Odakta kalma",
      "Bir işin ya da oyunun ortasında dalıp gittin.",
      "{name} bir işin ya da oyunun ortasında dalıp gitti.",
      "Okumaya ya da kutu oyununa başladıktan birkaç dakika sonra kopmak.",
    ],
    [
      "Dinleme",
      "Doğrudan sana söylenenleri kaçırdın.",
      "{name} doğrudan kendisine söylenenleri kaçırdı.",
      "Yüz yüzeyken bile yeniden duymaya ihtiyaç duymak.",
    ],
    [
      "Sonunu getirme",
      "İstenen işe başladın ama yarım bıraktın.",
      "{name} istenen işe başladı ama yarım bıraktı.",
      "Giyinmeye gidip tek çorapta kalmak.",
    ],
    [
      "Düzen kurma",
      "Eşyaları ve adımları sıraya koymakta zorlandın.",
      "{name} eşyaları ve adımları sıraya koymakta zorlandı.",
      "Okul çantasını hazırlamaya nereden başlayacağını bilememek.",
    ],
    [
      "Emek isteyen işler",
      "Çok düşünmek gereken işleri erteledin.",
      "{name} çok düşünmek gereken işleri erteledi.",
      "Ödev ortaya çıkınca yapacak başka bir şey bulmak.",
    ],
    [
      "Eşya kaybetme",
      "Sana gereken eşyalar ortadan kayboldu.",
      "{name} kendisine gereken eşyaları bulamadı.",
      "Bir yerde kalan mont ya da bulunamayan çalışma kâğıdı.",
    ],
    [
      "Dikkat dağılması",
      "Çevrede olup bitenler yüzünden işinden koptun.",
      "{name} çevrede olup bitenler yüzünden işinden koptu.",
      "Koridordan gelen her seste başını kaldırmak.",
    ],
    [
      "Unutma",
      "Her gün yapılan işleri aklından çıkardın.",
      "{name} her gün yapılan işleri aklından çıkardı.",
      "Diş fırçalamak ya da bir notu vermek için hatırlatma beklemek.",
    ],
    [
      "Kıpırdanma",
      "Otururken bedenini sabit tutmakta zorlandın.",
      "{name} otururken bedenini sabit tutmakta zorlandı.",
      "Parmakla tempo tutmak, kıvranmak ya da sandalyede sallanmak.",
    ],
    [
      "Yerinde kalma",
      "Oturma zamanıyken ayağa kalktın.",
      "{name} oturma zamanıyken ayağa kalktı.",
      "Yemeğin ya da dersin ortasında dolaşmaya başlamak.",
    ],
    [
      "Koşma, tırmanma",
      "Yeri değilken koşturdun ya da bir şeylerin üstüne çıktın.",
      "{name} yeri değilken koşturdu ya da bir şeylerin üstüne çıktı.",
      "Markette koşmak; gençlerde, bekleme odasında volta atmak.",
    ],
    [
      "Sessiz oynama",
      "Sakin geçmesi gereken boş zamanında sesini kısamadın.",
      "{name} sakin geçmesi gereken boş zamanında sesini kısamadı.",
      "Sessiz bir oyunun kısa sürede bağırışa dönmesi.",
    ],
    [
      "Yavaşlama",
      "Durmadan devam ettin, yavaşlayamadın.",
      "{name} durmadan devam etti, yavaşlayamadı.",
      "Herkes dinlenirken hâlâ tam hızda olmak.",
    ],
    [
      "Çok konuşma",
      "Konuşmayı kesmekte zorlandın.",
      "{name} konuşmayı kesmekte zorlandı.",
      "Sessiz çalışma ya da film boyunca sohbeti sürdürmek.",
    ],
    [
      "Erken yanıtlama",
      "Sorunun tamamını duymadan yanıt verdin.",
      "{name} sorunun tamamını duymadan yanıt verdi.",
      "Öğretmen daha sorarken seslenmek.",
    ],
    [
      "Sıra bekleme",
      "Sıra sana gelene kadar durmak zor geldi.",
      "{name} sıra kendisine gelene kadar durmakta zorlandı.",
      "Kuyrukta öne geçmek ya da zarı erkenden almak.",
    ],
    [
      "Araya girme",
      "Başkalarının konuşmasının ya da işinin ortasına daldın.",
      "{name} başkalarının konuşmasının ya da işinin ortasına daldı.",
      "Telefon görüşmesinin üstüne konuşmak ya da birinin oyununu devralmak.",
    ],
  ],
};
